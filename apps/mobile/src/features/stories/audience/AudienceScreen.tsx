import { observeUsers } from '@messenger/client';
import {
  audienceTypeSchema,
  MAX_AUDIENCE_USER_COUNT,
  type StoryAudience,
  storyAudienceSchema,
  type User,
} from '@messenger/protocol';
import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useMemo, useState } from 'react';
import { t } from '../../../i18n/translate';
import { useClient } from '../../../shell/app-services';
import { useRunAction } from '../../../shell/use-run-action';
import { useObservable } from '../../../store/use-observable';
import { Button } from '../../../ui/Button';
import { ErrorText } from '../../../ui/form/ErrorText';
import { Header } from '../../../ui/Header';
import { RadioRow } from '../../../ui/RadioRow';
import { Screen } from '../../../ui/Screen';
import { Section, SectionScrollView } from '../../../ui/Section';
import { SectionRow } from '../../../ui/SectionRow';
import { useBackButton } from '../../../ui/use-back-button';
import { UserPicker } from '../../contacts/UserPicker';
import { useAccount } from '../../users/use-account';

interface AudienceUserPickerProps {
  title: string;
  userIds: string[];
  onClose: (userIds: string[]) => void;
}

function AudienceUserPicker({ title, userIds, onClose }: AudienceUserPickerProps): ReactNode {
  const client = useClient();
  const userById = useObservable(useMemo(() => observeUsers(client, userIds), [client, userIds]));
  useBackButton(() => onClose(userIds));
  if (!userById) return null;
  // The picker cannot show a user whose profile is not cached, so that user stays in the list.
  const uncachedIds = userIds.filter((userId) => !userById[userId]);
  return (
    <UserPicker
      key={uncachedIds.length}
      title={title}
      submitLabel={t('stories.audience.done')}
      allowsEmpty
      initialUsers={userIds.flatMap((userId) => userById[userId] ?? [])}
      onSubmit={(users: User[]) => onClose([...new Set([...uncachedIds, ...users.map((user) => user.id)])])}
      onBack={() => onClose(userIds)}
    />
  );
}

function findErrorText(audience: StoryAudience): string | undefined {
  if (storyAudienceSchema.safeParse(audience).success) return undefined;
  return audience.userIds.length === 0
    ? t('stories.audience.nobodySelected')
    : t('stories.audience.tooManySelected', { count: MAX_AUDIENCE_USER_COUNT });
}

interface AudienceScreenProps {
  title: string;
  submitLabel: string;
  onSubmit: (audience: StoryAudience) => Promise<void>;
  onBack?: () => void;
}

/** Selects an audience, starting from the account's default. */
export function AudienceScreen({ title, submitLabel, onSubmit, onBack }: AudienceScreenProps): ReactNode {
  const runAction = useRunAction();
  const { storyAudience } = useAccount();
  const [type, setType] = useState(storyAudience.type);
  // Separate lists, so that a change of type never turns the excluded users into the only viewers.
  const [userIdsByType, setUserIdsByType] = useState({
    selected: storyAudience.type === 'selected' ? storyAudience.userIds : [],
    except: storyAudience.type === 'except' ? storyAudience.userIds : [],
  });
  const [status, setStatus] = useState<'editing' | 'pickingUsers' | 'invalid' | 'submitting'>('editing');
  const hasList = type === 'selected' || type === 'except';
  const audience = { type, userIds: hasList ? userIdsByType[type] : [] };
  const errorText = findErrorText(audience);

  function closePicker(userIds: string[]): void {
    setUserIdsByType({ ...userIdsByType, [type]: userIds });
    setStatus('editing');
  }

  function submitAudience(): void {
    setStatus(errorText ? 'invalid' : 'submitting');
    if (!errorText) runAction(onSubmit(audience).finally(() => setStatus('editing')));
  }

  if (hasList && status === 'pickingUsers') {
    return (
      <AudienceUserPicker
        title={t(`stories.audience.list.${type}`)}
        userIds={audience.userIds}
        onClose={closePicker}
      />
    );
  }
  return (
    <Screen isGrouped>
      <Header title={title} onBack={onBack} />
      <SectionScrollView>
        <Section footer={t(`stories.audience.description.${type}`)}>
          {audienceTypeSchema.options.map((option) => (
            <RadioRow
              key={option}
              label={t(`stories.audience.type.${option}`)}
              isChecked={option === type}
              onPress={() => setType(option)}
            />
          ))}
        </Section>
        {hasList && (
          <Section>
            <SectionRow
              icon={Users}
              label={t(`stories.audience.list.${type}`)}
              value={t('stories.audience.userCount', { count: audience.userIds.length })}
              onPress={() => setStatus('pickingUsers')}
            />
          </Section>
        )}
        {status === 'invalid' && <ErrorText text={errorText} />}
        <Button label={submitLabel} isLoading={status === 'submitting'} onPress={submitAudience} />
      </SectionScrollView>
    </Screen>
  );
}
