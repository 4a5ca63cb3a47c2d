import { updateAccount } from '@messenger/client';
import type { NotificationSettings } from '@messenger/protocol';
import type { LucideIcon } from 'lucide-react-native';
import Eye from 'lucide-react-native/icons/eye';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Ship from 'lucide-react-native/icons/ship';
import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useMemo, useState } from 'react';
import { filter, switchMap } from 'rxjs';
import { t } from '../../i18n/translate';
import { useClient, useServices } from '../../shell/app-services';
import { useRunAction } from '../../shell/use-run-action';
import { useObservable } from '../../store/use-observable';
import { Header } from '../../ui/Header';
import { PermissionNotice } from '../../ui/PermissionNotice';
import { Screen } from '../../ui/Screen';
import { Section, SectionScrollView } from '../../ui/Section';
import { SwitchRow } from '../../ui/SectionRow';
import { palette } from '../../ui/theme';
import { useAccount } from '../users/use-account';

interface SettingRowProps {
  setting: keyof NotificationSettings;
  icon: LucideIcon;
  iconColor: string;
}

function SettingRow({ setting, ...iconProps }: SettingRowProps): ReactNode {
  const client = useClient();
  const account = useAccount();
  const runAction = useRunAction();
  const [unsavedValue, setUnsavedValue] = useState<boolean>();

  function saveValue(isOn: boolean): void {
    if (unsavedValue !== undefined) return;
    setUnsavedValue(isOn);
    runAction(updateAccount(client, { [setting]: isOn }).finally(() => setUnsavedValue(undefined)));
  }

  return (
    <SwitchRow
      {...iconProps}
      label={t(`notifications.${setting}`)}
      isOn={unsavedValue ?? account[setting]}
      onChange={saveValue}
    />
  );
}

/** Reads the permission again when the user returns from the system's settings. */
function useIsPermissionDenied(): boolean {
  const { isForeground, notifications } = useServices();
  const hasPermission = useMemo(
    () => isForeground.pipe(filter(Boolean), switchMap(notifications.hasPermission)),
    [isForeground, notifications],
  );
  return useObservable(hasPermission) === false;
}

export function NotificationsScreen(): ReactNode {
  const isPermissionDenied = useIsPermissionDenied();
  return (
    <Screen isGrouped>
      <Header title={t('notifications.title')} />
      <SectionScrollView>
        {isPermissionDenied && (
          <Section>
            <PermissionNotice permission="notifications" />
          </Section>
        )}
        <Section title={t('notifications.notifyAbout')} footer={t('notifications.scopeDescription')}>
          <SettingRow setting="notifiesDirectChats" icon={MessageCircle} iconColor={palette.blue} />
          <SettingRow setting="notifiesGroups" icon={Users} iconColor={palette.teal} />
          <SettingRow setting="notifiesChannels" icon={Megaphone} iconColor={palette.orange} />
          <SettingRow setting="notifiesGames" icon={Ship} iconColor={palette.purple} />
        </Section>
        <Section footer={t('notifications.previewsDescription')}>
          <SettingRow setting="showsPreviews" icon={Eye} iconColor={palette.pink} />
        </Section>
      </SectionScrollView>
    </Screen>
  );
}
