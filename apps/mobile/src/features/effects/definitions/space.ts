import { getEaseOut, getFadeIn, getFadeInOut, getFadeOut } from '../easing';
import { FLAME_COLORS, NIGHT_BACKDROP, STAR_COLORS } from '../effect-colors';
import type { EffectDefinition, ParticleLayer } from '../particles';
import { Rocket, Sparkle } from '../svg-shapes';
import { GlowingDot, Streak } from '../view-shapes';

const GALAXY_ARM_COUNT = 3;

const starLayer: ParticleLayer = {
  Shape: Sparkle,
  colors: STAR_COLORS,
  width: 18,
  height: 18,
  count: 22,
  lifetime: 1,
  getPose: (time, { index, random: [column, row] }, { width, height }) => {
    'worklet';
    return {
      x: width * (column - 0.5),
      y: height * (row - 0.5),
      scale: 0.65 + Math.sin(time * 14 + index) * 0.35,
      opacity: getFadeInOut(time, 0.2),
    };
  },
};

function getRocketY(progress: number, canvasHeight: number): number {
  'worklet';
  return canvasHeight / 2 - 70 - progress ** 2 * (canvasHeight + 180);
}

export const meteors: EffectDefinition = {
  durationMs: 2800,
  backdrop: NIGHT_BACKDROP,
  layers: [
    starLayer,
    {
      Shape: Streak,
      colors: STAR_COLORS,
      width: 220,
      height: 6,
      count: 18,
      lifetime: 0.35,
      getPose: (time, { random: [column, row, depth] }, { width, height }) => {
        'worklet';
        const angle = 0.6;
        const distance = (time - 0.5) * 700;
        return {
          x: width * (column - 0.5) * 0.5 + Math.cos(angle) * distance,
          y: height * (row - 0.5) * 0.8 + Math.sin(angle) * distance,
          rotation: angle,
          scale: 0.5 + depth * 0.7,
          opacity: getFadeInOut(time, 0.25),
        };
      },
    },
  ],
};

export const rocket: EffectDefinition = {
  durationMs: 2400,
  backdrop: NIGHT_BACKDROP,
  layers: [
    starLayer,
    {
      Shape: GlowingDot,
      colors: FLAME_COLORS,
      width: 24,
      height: 24,
      count: 50,
      lifetime: 0.28,
      getPose: (time, { startProgress, random: [spread] }, { height }) => {
        'worklet';
        return {
          x: (spread - 0.5) * time * 190,
          y: getRocketY(startProgress, height) + 65 + time * 110,
          scale: 1 - time * 0.7,
          opacity: getFadeOut(time, 0.6),
        };
      },
    },
    {
      Shape: Rocket,
      colors: ['#FF4560'],
      width: 96,
      height: 160,
      count: 1,
      lifetime: 1,
      getPose: (time, _particle, { height }) => {
        'worklet';
        return { x: Math.sin(time * 90) * 1.5, y: getRocketY(time, height), opacity: getFadeIn(time, 0.08) };
      },
    },
  ],
};

export const galaxy: EffectDefinition = {
  durationMs: 3000,
  backdrop: NIGHT_BACKDROP,
  layers: [
    starLayer,
    {
      Shape: GlowingDot,
      colors: ['#FF8AD1', '#6FDCFF', '#B79BFF'],
      width: 12,
      height: 12,
      count: 72,
      lifetime: 1,
      getPose: (time, { index, fraction, random: [offset, depth] }) => {
        'worklet';
        const angle = (index / GALAXY_ARM_COUNT) * 2 * Math.PI + fraction * 4.5 - time * 6;
        const radius = fraction * (195 + offset * 20) * getEaseOut(time, 0.4) * getEaseOut(1 - time, 0.25);
        return {
          x: Math.cos(angle) * radius,
          y: Math.sin(angle) * radius * 0.85,
          scale: 1 - fraction * 0.65 + depth * 0.3,
          opacity: getFadeInOut(time, 0.1),
        };
      },
    },
  ],
};
