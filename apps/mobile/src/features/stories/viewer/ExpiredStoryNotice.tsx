import ClockFading from 'lucide-react-native/icons/clock-fading';
import type { ReactNode } from 'react';
import { t } from '../../../i18n/translate';
import { EmptyState } from '../../../ui/EmptyState';
import { navigateBack } from '../../../ui/Header';

export function ExpiredStoryNotice(): ReactNode {
  return (
    <EmptyState
      icon={ClockFading}
      title={t('stories.expired')}
      action={{ label: t('general.back'), onPress: navigateBack }}
    />
  );
}
