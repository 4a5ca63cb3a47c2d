import type { CallView } from '@messenger/client';
import { StatusBar } from 'expo-status-bar';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import UserRound from 'lucide-react-native/icons/user-round';
import { type ReactNode, useEffect } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getErrorCodeText } from '../../i18n/error-text';
import { t } from '../../i18n/translate';
import { useServices } from '../../shell/app-services';
import { useSubjectValue } from '../../store/use-observable';
import { Avatar } from '../../ui/Avatar';
import { Gradient } from '../../ui/Gradient';
import { IconButton } from '../../ui/IconButton';
import { PermissionNotice } from '../../ui/PermissionNotice';
import { Text } from '../../ui/Text';
import {
  darkTheme,
  type GradientColors,
  palette,
  SCREEN_PADDING,
  type Theme,
  ThemeContext,
} from '../../ui/theme';
import { useBackButton } from '../../ui/use-back-button';
import { useIsShortWindow } from '../../ui/use-is-short-window';
import { getUserAvatar, getUserName } from '../users/user-display';
import { CallControls, type CallProps } from './CallControls';
import { useCallStatusText } from './use-call-status-text';

const BACKGROUND_COLORS: GradientColors = ['#2347C5', '#4B29A6', '#1A1340'];
const HALO_COLOR = 'rgba(255, 255, 255, 0.08)';
const AVATAR_SIZE = 140;
const SHORT_WINDOW_AVATAR_SIZE = 80;

// The secondaryText of darkTheme has a contrast below 4.5:1 on BACKGROUND_COLORS.
const callTheme: Theme = { ...darkTheme, colors: { ...darkTheme.colors, secondaryText: palette.dimWhite } };

export function isMicrophoneDenied({ status }: CallView): boolean {
  return status.phase === 'ended' && status.reason === 'microphoneDenied';
}

function CallHeading({ view }: { view: CallView }): ReactNode {
  const { status } = view;
  // The call screen stays visible above the PIN lock.
  const { areHiddenChatsLocked } = useSubjectValue(useServices().appLock.state);
  const peer = view.isChatHidden && areHiddenChatsLocked ? null : view.peer;
  const statusText = useCallStatusText(view);
  const avatarSize = useIsShortWindow() ? SHORT_WINDOW_AVATAR_SIZE : AVATAR_SIZE;
  return (
    <View style={styles.heading}>
      <View style={[styles.halo, styles.outerHalo]}>
        <View style={styles.halo}>
          {peer ? (
            <Avatar subject={getUserAvatar(peer)} size={avatarSize} />
          ) : (
            <View style={[styles.halo, { padding: avatarSize / 4 }]}>
              <UserRound size={avatarSize / 2} color={palette.white} />
            </View>
          )}
        </View>
      </View>
      <Text role="heading" variant="largeTitle" numberOfLines={2} style={styles.text}>
        {peer ? getUserName(peer) : t('calls.unnamedPeer')}
      </Text>
      <Text style={[styles.text, styles.status]}>{statusText}</Text>
      {status.phase === 'ended' && status.errorCode && (
        <Text style={styles.text}>{getErrorCodeText(status.errorCode)}</Text>
      )}
    </View>
  );
}

export function CallScreen({ session, view, onMinimize }: CallProps & { onMinimize: () => void }): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  useEffect(() => Keyboard.dismiss(), []);
  useBackButton(onMinimize);
  return (
    <ThemeContext value={callTheme}>
      <StatusBar style="light" />
      <Gradient
        colors={BACKGROUND_COLORS}
        onAccessibilityEscape={onMinimize}
        style={[StyleSheet.absoluteFill, { paddingTop: top, paddingBottom: bottom }]}
      >
        <IconButton
          icon={ChevronDown}
          label={t('calls.minimize')}
          color={palette.white}
          onPress={onMinimize}
          style={styles.minimizeButton}
        />
        <ScrollView bounces={false} contentContainerStyle={styles.content}>
          {isMicrophoneDenied(view) ? (
            <PermissionNotice permission="microphone" />
          ) : (
            <CallHeading view={view} />
          )}
        </ScrollView>
        <CallControls session={session} view={view} />
      </Gradient>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  minimizeButton: { marginLeft: 7 },
  content: { flexGrow: 1 },
  heading: {
    flexGrow: 0.55,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: SCREEN_PADDING,
  },
  halo: { padding: 16, borderRadius: AVATAR_SIZE, backgroundColor: HALO_COLOR },
  outerHalo: { padding: 20, marginBottom: 18 },
  text: { textAlign: 'center' },
  status: { color: palette.dimWhite, fontSize: 18, fontVariant: ['tabular-nums'] },
});
