import { type ErrorBoundaryProps, useNavigation } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useEffect } from 'react';
import { t } from '../i18n/translate';
import { EmptyState } from '../ui/EmptyState';
import { Header } from '../ui/Header';
import { Screen } from '../ui/Screen';
import { useServices } from './app-services';

/** Replaces a screen that threw while rendering. The outbox and the drafts are outside React, and keep working. */
export function RecoveryScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { reportError } = useServices();
  const navigation = useNavigation();
  useEffect(() => {
    reportError(error);
  }, [error, reportError]);
  return (
    <Screen>
      {navigation.canGoBack() && <Header />}
      <EmptyState
        icon={TriangleAlert}
        title={t('general.crashTitle')}
        description={t('general.crashDescription')}
        action={{ label: t('general.retry'), onPress: () => void retry() }}
      />
    </Screen>
  );
}
