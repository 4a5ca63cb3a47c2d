import { updateAccount } from '@messenger/client';
import { router } from 'expo-router';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import type { ReactNode } from 'react';
import { t } from '../../../i18n/translate';
import { useClient } from '../../../shell/app-services';
import { navigateBack } from '../../../ui/Header';
import { SectionRow } from '../../../ui/SectionRow';
import { palette } from '../../../ui/theme';
import { useAccount } from '../../users/use-account';
import { AudienceScreen } from './AudienceScreen';

export function DefaultAudienceRow(): ReactNode {
  const { storyAudience } = useAccount();
  return (
    <SectionRow
      icon={CirclePlay}
      iconColor={palette.pink}
      label={t('stories.audience.setting')}
      value={t(`stories.audience.type.${storyAudience.type}`)}
      onPress={() => router.push('/settings/story-audience')}
    />
  );
}

export function DefaultAudienceScreen(): ReactNode {
  const client = useClient();
  return (
    <AudienceScreen
      title={t('stories.audience.setting')}
      submitLabel={t('general.save')}
      onSubmit={(storyAudience) => updateAccount(client, { storyAudience }).then(navigateBack)}
    />
  );
}
