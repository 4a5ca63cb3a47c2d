import { updateAccount } from '@messenger/client';
import { type Visibility, visibilitySchema } from '@messenger/protocol';
import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Eye from 'lucide-react-native/icons/eye';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { t } from '../../i18n/translate';
import { useClient } from '../../shell/app-services';
import { useRunAction } from '../../shell/use-run-action';
import { useOverlay } from '../../ui/OverlayProvider';
import { RadioRow } from '../../ui/RadioRow';
import { Section } from '../../ui/Section';
import { SectionRow } from '../../ui/SectionRow';
import { Sheet } from '../../ui/Sheet';
import { palette } from '../../ui/theme';
import { DefaultAudienceRow } from '../stories/audience/DefaultAudience';
import { useAccount } from '../users/use-account';

function VisibilitySheet({ setting }: { setting: 'phoneVisible' | 'lastSeenVisible' }): ReactNode {
  const client = useClient();
  const account = useAccount();
  const runAction = useRunAction();
  const { hideOverlay } = useOverlay();

  function selectVisibility(visibility: Visibility): void {
    hideOverlay();
    runAction(updateAccount(client, { [setting]: visibility }));
  }

  return (
    <Sheet title={t(`settings.${setting}Question`)} description={t(`settings.${setting}Description`)}>
      {visibilitySchema.options.map((visibility) => (
        <RadioRow
          key={visibility}
          label={t(`settings.visibility.${visibility}`)}
          isChecked={visibility === account[setting]}
          onPress={() => selectVisibility(visibility)}
        />
      ))}
    </Sheet>
  );
}

export function PrivacySection(): ReactNode {
  const { phoneVisible, lastSeenVisible } = useAccount();
  const { showOverlay } = useOverlay();
  return (
    <Section>
      <SectionRow
        icon={Phone}
        iconColor={palette.teal}
        label={t('settings.phoneVisible')}
        value={t(`settings.visibility.${phoneVisible}`)}
        onPress={() => showOverlay(<VisibilitySheet setting="phoneVisible" />)}
      />
      <SectionRow
        icon={Eye}
        label={t('settings.lastSeenVisible')}
        value={t(`settings.visibility.${lastSeenVisible}`)}
        onPress={() => showOverlay(<VisibilitySheet setting="lastSeenVisible" />)}
      />
      <DefaultAudienceRow />
      <SectionRow
        icon={Ban}
        iconColor={palette.gray}
        label={t('blocks.title')}
        onPress={() => router.push('/settings/blocked')}
      />
    </Section>
  );
}
