import { usePathname } from 'expo-router';
import { createContext, type ReactNode, useEffect, useMemo, useState } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { t } from '../i18n/translate';
import { palette } from './theme';
import { useBackButton } from './use-back-button';
import { useRequiredContext } from './use-required-context';

interface OverlayControls {
  /** Shows content above the screen, on a backdrop. It replaces the current overlay. */
  showOverlay: (content: ReactNode) => void;
  hideOverlay: () => void;
}

const OverlayContext = createContext<OverlayControls | null>(null);

export const IsOverlayVisibleContext = createContext(false);

export function useOverlay(): OverlayControls {
  return useRequiredContext(OverlayContext, 'OverlayContext');
}

function Overlay({ children }: { children: ReactNode }): ReactNode {
  const { hideOverlay } = useOverlay();
  const pathname = usePathname();
  const [initialPathname] = useState(pathname);

  useEffect(() => {
    if (pathname !== initialPathname) hideOverlay();
  }, [pathname, initialPathname, hideOverlay]);

  useEffect(() => Keyboard.dismiss(), []);
  useBackButton(hideOverlay);

  return (
    <Animated.View
      onAccessibilityEscape={hideOverlay}
      entering={FadeIn.duration(150)}
      style={StyleSheet.absoluteFill}
    >
      <Pressable
        role="button"
        aria-label={t('general.close')}
        onPress={hideOverlay}
        style={styles.backdrop}
      />
      {children}
    </Animated.View>
  );
}

/** Hosts menus and sheets in the app's own view tree. A native Modal would appear above the PIN lock. */
export function OverlayProvider({ children }: { children: ReactNode }): ReactNode {
  const [content, setContent] = useState<ReactNode>(null);
  const controls = useMemo(() => ({ showOverlay: setContent, hideOverlay: () => setContent(null) }), []);
  return (
    <OverlayContext value={controls}>
      <View aria-hidden={content !== null} collapsable={false} style={styles.screen}>
        <IsOverlayVisibleContext value={content !== null}>{children}</IsOverlayVisibleContext>
      </View>
      {content !== null && <Overlay>{content}</Overlay>}
    </OverlayContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  backdrop: { position: 'absolute', inset: 0, backgroundColor: palette.scrim },
});
