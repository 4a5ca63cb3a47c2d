import { type Device, settingsEndpoints } from '@messenger/protocol';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { t } from '../../../i18n/translate';
import { useClient } from '../../../shell/app-services';
import { useRunAction } from '../../../shell/use-run-action';
import { ConfirmationSheet } from '../../../ui/ActionSheet';
import { RequestState } from '../../../ui/EmptyState';
import { Header } from '../../../ui/Header';
import { useOverlay } from '../../../ui/OverlayProvider';
import { Screen } from '../../../ui/Screen';
import { Section, SectionScrollView } from '../../../ui/Section';
import { useConfirmSignOut } from '../../auth/use-confirm-sign-out';
import { DeviceRow, getDeviceName } from './DeviceRow';
import { useDevices } from './use-devices';

export function DevicesScreen(): ReactNode {
  const { api } = useClient();
  const { data, ...request } = useDevices();
  const { showOverlay } = useOverlay();
  const runAction = useRunAction();
  const confirmSignOut = useConfirmSignOut();

  async function revokeSession(sessionId: string): Promise<void> {
    await api.sendRequest(settingsEndpoints.revokeSession, { params: { sessionId } });
    request.reloadData();
  }

  function confirmRevocation(device: Device): void {
    showOverlay(
      <ConfirmationSheet
        title={t('settings.revokeQuestion', { name: getDeviceName(device) })}
        description={t('settings.revokeDescription')}
        action={{
          icon: LogOut,
          label: t('settings.revoke'),
          isDestructive: true,
          onPress: () => runAction(revokeSession(device.sessionId)),
        }}
      />,
    );
  }

  function renderDevice(device: Device): ReactNode {
    return (
      <DeviceRow
        key={device.sessionId}
        device={device}
        onPress={device.isCurrent ? confirmSignOut : () => confirmRevocation(device)}
      />
    );
  }

  return (
    <Screen isGrouped>
      <Header title={t('settings.devices')} />
      <RequestState {...request} />
      {data && (
        <SectionScrollView>
          <Section
            title={t('settings.thisDevice')}
            footer={data.devices.length === 1 ? t('settings.noOtherDevices') : undefined}
          >
            {data.devices.filter((device) => device.isCurrent).map(renderDevice)}
          </Section>
          <Section title={t('settings.otherDevices')} footer={t('settings.otherDevicesFooter')}>
            {data.devices.filter((device) => !device.isCurrent).map(renderDevice)}
          </Section>
        </SectionScrollView>
      )}
    </Screen>
  );
}
