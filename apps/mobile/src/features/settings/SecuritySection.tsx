import { router, useFocusEffect } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import RectangleEllipsis from 'lucide-react-native/icons/rectangle-ellipsis';
import ScanFace from 'lucide-react-native/icons/scan-face';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { type ReactNode, useMemo } from 'react';
import { defer } from 'rxjs';
import { t } from '../../i18n/translate';
import { useServices } from '../../shell/app-services';
import { useRunAction } from '../../shell/use-run-action';
import { useObservable, useSubjectValue } from '../../store/use-observable';
import { Section } from '../../ui/Section';
import { SectionRow, SwitchRow } from '../../ui/SectionRow';
import { palette } from '../../ui/theme';
import { useAccount } from '../users/use-account';
import { useDevices } from './account/use-devices';

export function SecuritySection(): ReactNode {
  const { appLock, security } = useServices();
  const { hasPassword } = useAccount();
  const runAction = useRunAction();
  const pinRecord = useSubjectValue(appLock.pinRecord);
  const hasBiometrics = useObservable(useMemo(() => defer(security.hasBiometrics), [security]));
  const { data, reloadData } = useDevices();
  useFocusEffect(reloadData);

  return (
    <Section>
      <SwitchRow
        icon={Lock}
        iconColor={palette.orange}
        label={t('lock.pinCode')}
        isOn={pinRecord !== null}
        onChange={(isOn) => router.navigate(isOn ? '/settings/pin' : '/settings/remove-pin')}
      />
      {pinRecord && (
        <SectionRow
          icon={RectangleEllipsis}
          iconColor={palette.orange}
          label={t('lock.changePin')}
          onPress={() => router.navigate('/settings/pin')}
        />
      )}
      {pinRecord && hasBiometrics && (
        <SwitchRow
          icon={ScanFace}
          iconColor={palette.teal}
          label={t('lock.biometrics')}
          isOn={pinRecord.allowsBiometrics}
          onChange={(isOn) => runAction(appLock.setAllowsBiometrics(isOn))}
        />
      )}
      <SectionRow
        icon={KeyRound}
        iconColor={palette.purple}
        label={t(hasPassword ? 'auth.changePassword' : 'auth.setPassword')}
        onPress={() => router.push('/settings/password')}
      />
      <SectionRow
        icon={Smartphone}
        label={t('settings.devices')}
        value={data?.devices.length.toString()}
        onPress={() => router.push('/settings/devices')}
      />
    </Section>
  );
}
