import { getEaseOut, getFadeIn, getFadeInOut, getFadeOut } from '../easing';
import {
  FIRE_BACKDROP,
  FLAME_COLORS,
  SNOW_BACKDROP,
  SPECTRUM_COLORS,
  STORM_BACKDROP,
} from '../effect-colors';
import type { EffectDefinition } from '../particles';
import { Arc, Cloud, Flame, Lightning, Petal, Snowflake } from '../svg-shapes';
import { GlowingDot, Streak } from '../view-shapes';

const PETALS_PER_RING = 10;

export const snow: EffectDefinition = {
  durationMs: 3000,
  backdrop: SNOW_BACKDROP,
  layers: [
    {
      Shape: Snowflake,
      colors: ['#FFFFFF', '#D6ECFF'],
      width: 44,
      height: 44,
      count: 56,
      lifetime: 0.75,
      getPose: (time, { index, column, random: [row, depth] }, { width, height }) => {
        'worklet';
        return {
          x: width * (column - 0.5) + Math.sin(time * 5 + index) * 22,
          y: height * (row - 0.7 + time * (0.2 + depth * 0.35)),
          rotation: index + time * 2,
          scale: 0.25 + depth ** 2 * 0.8,
          opacity: getFadeInOut(time, 0.2),
        };
      },
    },
  ],
};

export const storm: EffectDefinition = {
  durationMs: 2600,
  backdrop: STORM_BACKDROP,
  layers: [
    {
      Shape: Streak,
      colors: ['#8FC4FF'],
      width: 56,
      height: 2.5,
      count: 56,
      lifetime: 1,
      getPose: (time, { random: [column, phase, depth] }, { width, height }) => {
        'worklet';
        const y = (height + 60) * (((time * (3 + depth * 2) + phase) % 1) - 0.5);
        return {
          x: width * 1.2 * (column - 0.5) - y * 0.25,
          y,
          rotation: Math.atan2(1, -0.25),
          scale: 0.6 + depth * 0.6,
          opacity: getFadeInOut(time, 0.15) * 0.8,
        };
      },
    },
    {
      Shape: Lightning,
      colors: ['#FFE14D'],
      width: 160,
      height: 384,
      count: 3,
      lifetime: 0.36,
      getPose: (time, { index }, { width, height }) => {
        'worklet';
        const scaleY = getEaseOut(time, 0.15) * (height / 480);
        return {
          x: Math.cos(index * 2.4) * width * 0.25 + Math.sin(time * 40) * 3,
          y: scaleY * 180 - height / 2,
          scaleY,
          opacity: getFadeOut(time, 0.5),
        };
      },
    },
  ],
};

export const rainbow: EffectDefinition = {
  durationMs: 2800,
  layers: [
    {
      Shape: Arc,
      colors: SPECTRUM_COLORS,
      width: 340,
      height: 340,
      count: SPECTRUM_COLORS.length,
      lifetime: 0.85,
      getPose: (time, { index }) => {
        'worklet';
        return {
          x: 0,
          y: 60,
          rotation: (getEaseOut(time, 0.4) - 1) * Math.PI,
          scale: 0.92 ** index,
          opacity: getFadeInOut(time, 0.18),
        };
      },
    },
    {
      Shape: Cloud,
      colors: ['#FFFFFF'],
      width: 125,
      height: 75,
      count: 2,
      lifetime: 1,
      getPose: (time, { index }) => {
        'worklet';
        const side = index === 0 ? -1 : 1;
        return {
          x: side * (240 - getEaseOut(time, 0.25) * 112),
          y: 62 + Math.sin(time * 9 + index) * 4,
          opacity: getFadeInOut(time, 0.15),
        };
      },
    },
  ],
};

export const flower: EffectDefinition = {
  durationMs: 2800,
  layers: [
    {
      Shape: Petal,
      colors: ['#E83E8C', '#FF74AE', '#FFB3CF'],
      width: 70,
      height: 140,
      count: 3 * PETALS_PER_RING,
      groupSize: PETALS_PER_RING,
      lifetime: 0.88,
      getPose: (time, { index }) => {
        'worklet';
        const ringIndex = Math.floor(index / PETALS_PER_RING);
        const angle = ((index + ringIndex / 2) / PETALS_PER_RING) * 2 * Math.PI + time;
        const scale = getEaseOut(time, 0.5) * (1 - ringIndex * 0.25);
        const scatter = getFadeIn(time - 0.65, 0.35) ** 2;
        const radius = scale * 78 + scatter * 280;
        return {
          x: Math.sin(angle) * radius,
          y: -Math.cos(angle) * radius,
          rotation: angle + scatter * 2,
          scale,
          opacity: getFadeOut(time, 0.12),
        };
      },
    },
    {
      Shape: GlowingDot,
      colors: ['#FFC61A'],
      width: 40,
      height: 40,
      count: 1,
      lifetime: 1,
      getPose: (time) => {
        'worklet';
        return { x: 0, y: 0, scale: getFadeInOut(time, 0.3) };
      },
    },
  ],
};

export const fire: EffectDefinition = {
  durationMs: 2600,
  backdrop: FIRE_BACKDROP,
  layers: [
    {
      Shape: Flame,
      colors: FLAME_COLORS,
      width: 112,
      height: 160,
      count: 48,
      lifetime: 0.36,
      getPose: (time, { index, column, random: [power] }, { width, height }) => {
        'worklet';
        return {
          x: width * (column - 0.5) * (1 - time * 0.3),
          y: height * (0.5 - time ** 1.5 * (0.2 + power * 0.45)) + 20,
          rotation: Math.sin(time * 12 + index) * 0.14,
          scale: getEaseOut(time, 0.15) * (1 - time) * 1.5,
          opacity: getFadeOut(time, 0.3) * 0.9,
        };
      },
    },
    {
      Shape: GlowingDot,
      colors: FLAME_COLORS,
      width: 5,
      height: 5,
      count: 24,
      lifetime: 0.55,
      getPose: (time, { index, column }, { width, height }) => {
        'worklet';
        return {
          x: width * (column - 0.5) + Math.sin(time * 9 + index) * 20,
          y: height * (0.5 - time),
          opacity: getFadeOut(time, 0.4),
        };
      },
    },
  ],
};
