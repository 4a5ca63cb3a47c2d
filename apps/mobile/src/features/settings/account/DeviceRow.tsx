import type { Device } from '@messenger/protocol';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatListTime } from '../../../i18n/format-time';
import { t } from '../../../i18n/translate';
import { useClient } from '../../../shell/app-services';
import { Text } from '../../../ui/Text';
import { Touchable } from '../../../ui/Touchable';

export function getDeviceName(device: Device): string {
  return device.name ?? t('settings.unknownDevice');
}

export function DeviceRow({ device, onPress }: { device: Device; onPress: () => void }): ReactNode {
  const now = useClient().clock.now();
  return (
    <Touchable feedback="highlight" onPress={onPress} style={styles.row}>
      <Text variant="headline">{getDeviceName(device)}</Text>
      <Text variant="footnote" color="secondaryText">
        {t('settings.deviceSignedIn', { time: formatListTime(device.createdAt, now) })}
      </Text>
      {!device.isCurrent && (
        <Text variant="footnote" color="secondaryText">
          {t('settings.deviceLastActive', { time: formatListTime(device.refreshedAt, now) })}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { gap: 2, paddingHorizontal: 14, paddingVertical: 10 } });
