import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useReducedMotion } from 'react-native-reanimated';
import { getEaseOut, getFadeInOut } from '../effects/easing';
import { useEffectProgress } from '../effects/use-effect-progress';
import type { Sticker } from './sticker-store';

const DURATION_MS = 2200;

/** Enlarges sticker once over the center of its parent, in front of its effect. */
export function StickerZoom({ sticker }: { sticker: Sticker }): ReactNode {
  const isMotionReduced = useReducedMotion();
  const [isFinished, setIsFinished] = useState(false);
  const progress = useEffectProgress(DURATION_MS, () => setIsFinished(true));
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: getFadeInOut(progress.get(), 0.15),
    transform: [{ scale: 0.3 + 0.7 * getEaseOut(progress.get(), 0.3) }],
  }));
  if (isMotionReduced || isFinished) return null;
  return (
    <Animated.View aria-hidden style={[styles.container, animatedStyle]}>
      <Image source={sticker.image} style={styles.image} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  image: { width: 240, height: 240 },
});
