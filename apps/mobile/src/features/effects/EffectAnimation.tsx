import { createElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useReducedMotion } from 'react-native-reanimated';
import { Gradient } from '../../ui/Gradient';
import { palette } from '../../ui/theme';
import { getFadeInOut } from './easing';
import { getEffectDefinition, getEffectIcon } from './effect-catalog';
import { ParticleCanvas } from './ParticleCanvas';
import { useEffectProgress } from './use-effect-progress';

const FADE_DURATION_MS = 900;

interface EffectAnimationProps {
  /** 1 to 16. */
  effect: number;
  onFinished: () => void;
}

function ParticleAnimation({ effect, onFinished }: EffectAnimationProps): ReactNode {
  const { durationMs, backdrop, layers } = getEffectDefinition(effect);
  const progress = useEffectProgress(durationMs, onFinished);
  const backdropStyle = useAnimatedStyle(() => ({ opacity: getFadeInOut(progress.get(), 0.12) }));
  return (
    <>
      {backdrop && (
        <Animated.View style={[StyleSheet.absoluteFill, backdropStyle]}>
          <Gradient colors={backdrop} style={StyleSheet.absoluteFill} />
        </Animated.View>
      )}
      <ParticleCanvas layers={layers} progress={progress} />
    </>
  );
}

function FadeAnimation({ effect, onFinished }: EffectAnimationProps): ReactNode {
  const progress = useEffectProgress(FADE_DURATION_MS, onFinished);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: getFadeInOut(progress.get(), 0.35) }));
  return (
    <Animated.View style={[styles.fade, fadeStyle]}>
      <Gradient style={styles.badge}>
        {createElement(getEffectIcon(effect), { size: 48, color: palette.white })}
      </Gradient>
    </Animated.View>
  );
}

/** Plays effect once over its parent. A new effect or a new key starts it again. */
export function EffectAnimation({ effect, onFinished }: EffectAnimationProps): ReactNode {
  const Animation = useReducedMotion() ? FadeAnimation : ParticleAnimation;
  return (
    <View aria-hidden testID="effect-animation" style={styles.container}>
      <Animation key={effect} effect={effect} onFinished={onFinished} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  fade: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  badge: { padding: 24, borderRadius: 48 },
});
