import type { CallSession, CallView } from '@messenger/client';
import type { LucideIcon } from 'lucide-react-native';
import MicOff from 'lucide-react-native/icons/mic-off';
import Phone from 'lucide-react-native/icons/phone';
import Volume2 from 'lucide-react-native/icons/volume-2';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n/translate';
import { MAX_COMPACT_FONT_SCALE, Text } from '../../ui/Text';
import { lightTheme, palette } from '../../ui/theme';
import { Touchable, type TouchableProps } from '../../ui/Touchable';

const ICON_SIZE = 30;
const BUTTON_SIZE = 72;

export interface CallProps {
  session: CallSession;
  view: CallView;
}

interface RoundButtonProps extends TouchableProps {
  label: string;
  color: string;
  children: ReactNode;
}

function RoundButton({ label, color, children, ...props }: RoundButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} {...props} style={styles.button}>
      <View style={[styles.disc, { backgroundColor: color }]}>{children}</View>
      <Text variant="subhead" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

interface ToggleButtonProps {
  icon: LucideIcon;
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

function ToggleButton({ icon: Icon, label, isOn, onChange }: ToggleButtonProps): ReactNode {
  return (
    <RoundButton
      role="switch"
      aria-checked={isOn}
      label={label}
      color={isOn ? palette.white : palette.whiteTint}
      onPress={() => onChange(!isOn)}
    >
      <Icon size={ICON_SIZE} color={isOn ? lightTheme.colors.text : palette.white} />
    </RoundButton>
  );
}

function Handset({ isDown = false }: { isDown?: boolean }): ReactNode {
  return (
    <View style={isDown && styles.handsetDown}>
      <Phone size={ICON_SIZE} color={palette.white} fill={palette.white} strokeWidth={1} />
    </View>
  );
}

function ControlButtons({ session, view }: CallProps): ReactNode {
  if (view.status.phase === 'ended') {
    return (
      <RoundButton label={t('general.close')} color={palette.whiteTint} onPress={() => session.dismissCall()}>
        <X size={ICON_SIZE} color={palette.white} />
      </RoundButton>
    );
  }
  const hangUpButton = (
    <RoundButton
      label={t(view.isAccepted ? 'calls.end' : 'calls.decline')}
      color={palette.red}
      onPress={() => session.hangUp()}
    >
      <Handset isDown />
    </RoundButton>
  );
  if (!view.isAccepted) {
    return (
      <>
        {hangUpButton}
        <RoundButton
          label={t('calls.answer')}
          color={lightTheme.colors.success}
          onPress={() => session.answerCall()}
        >
          <Handset />
        </RoundButton>
      </>
    );
  }
  return (
    <>
      <ToggleButton
        icon={Volume2}
        label={t('calls.speaker')}
        isOn={view.isSpeakerOn}
        onChange={(isOn) => session.setSpeakerOn(isOn)}
      />
      <ToggleButton
        icon={MicOff}
        label={t('calls.mute')}
        isOn={view.isMuted}
        onChange={(isOn) => session.setMuted(isOn)}
      />
      {hangUpButton}
    </>
  );
}

export function CallControls(props: CallProps): ReactNode {
  return (
    <View style={styles.controls}>
      <ControlButtons {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    justifyContent: 'space-around',
    paddingHorizontal: 22,
    paddingTop: 12,
    paddingBottom: 40,
  },
  button: { alignItems: 'center', gap: 9, minWidth: 88 },
  disc: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    borderRadius: BUTTON_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: { color: palette.dimWhite },
  handsetDown: { transform: [{ rotate: '135deg' }] },
});
