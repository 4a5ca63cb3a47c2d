import { clearMediaCache, getMediaCacheSize } from '@messenger/client';
import Database from 'lucide-react-native/icons/database';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useMemo } from 'react';
import { formatFileSize } from '../../i18n/format-media';
import { t } from '../../i18n/translate';
import { useClient, useServices } from '../../shell/app-services';
import { useRunAction } from '../../shell/use-run-action';
import { useObservable } from '../../store/use-observable';
import { useWithConfirmation } from '../../ui/ActionSheet';
import { SectionRow } from '../../ui/SectionRow';
import { palette } from '../../ui/theme';

export function StorageRow(): ReactNode {
  const client = useClient();
  const { showToast } = useServices();
  const runAction = useRunAction();
  const withConfirmation = useWithConfirmation();
  const sizeBytes = useObservable(
    useMemo(
      () => client.database.observeQuery([client.database.mediaCache], () => getMediaCacheSize(client)),
      [client],
    ),
  );
  const size = sizeBytes === undefined ? '' : formatFileSize(sizeBytes);

  async function clearCache(): Promise<void> {
    await clearMediaCache(client);
    showToast(t('settings.cacheCleared'), 'success');
  }

  const { onPress } = withConfirmation(
    {
      icon: Trash,
      label: t('settings.clearCache'),
      isDestructive: true,
      onPress: () => runAction(clearCache()),
    },
    t('settings.mediaCache', { size }),
    t('settings.clearCacheDescription'),
  );
  return (
    <SectionRow
      icon={Database}
      iconColor={palette.teal}
      label={t('settings.storage')}
      value={size}
      onPress={onPress}
    />
  );
}
