import type { ReactNode } from 'react';
import { t } from '../i18n/translate';
import { useAppSelector } from '../store/store';
import { Banner } from '../ui/Banner';
import { useClient } from './app-services';

export function ConnectionBanner(): ReactNode {
  const { gateway } = useClient();
  const connectionState = useAppSelector((state) => state.session.connectionState);
  if (connectionState === 'offline') return <Banner text={t('general.waitingForNetwork')} />;
  if (connectionState === 'refused') {
    return <Banner text={t('general.connectionRefused')} onRetry={() => gateway.connect()} />;
  }
  return null;
}
