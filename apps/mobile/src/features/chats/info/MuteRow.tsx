import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { t } from '../../../i18n/translate';
import { SwitchRow } from '../../../ui/SectionRow';
import { palette } from '../../../ui/theme';

interface MuteRowProps {
  isMuted: boolean;
  onChange: (isMuted: boolean) => void;
}

export function MuteRow({ isMuted, onChange }: MuteRowProps): ReactNode {
  return (
    <SwitchRow
      icon={BellOff}
      iconColor={palette.pink}
      label={t('chats.mute')}
      isOn={isMuted}
      onChange={onChange}
    />
  );
}
