import { getEaseOut, getFadeIn, getFadeInOut, getFadeOut } from '../easing';
import { NEON_COLORS, NIGHT_BACKDROP, SPECTRUM_COLORS } from '../effect-colors';
import type { EffectDefinition } from '../particles';
import { Balloon, Heart } from '../svg-shapes';
import { Rectangle, Streak } from '../view-shapes';

const SPARKS_PER_BURST = 18;

export const confetti: EffectDefinition = {
  durationMs: 3000,
  layers: [
    {
      Shape: Rectangle,
      colors: SPECTRUM_COLORS,
      width: 11,
      height: 18,
      count: 90,
      lifetime: 0.8,
      getPose: (time, { index, random: [spread, power, spin] }, { width, height }) => {
        'worklet';
        const side = index % 2 === 0 ? -1 : 1;
        const launch = getEaseOut(time, 0.45);
        return {
          x: side * width * (0.5 - launch * spread) + Math.sin(time * 10 + index) * 12,
          y: height * (0.5 - launch * (0.4 + power * 0.7) + time ** 2 * 0.9),
          rotation: index + time * (spin - 0.5) * 20,
          scale: 0.8 + spin * 0.5,
          scaleY: Math.cos(time * 20 + index),
          opacity: getFadeOut(time, 0.2),
        };
      },
    },
  ],
};

export const balloons: EffectDefinition = {
  durationMs: 3000,
  layers: [
    {
      Shape: Balloon,
      colors: SPECTRUM_COLORS,
      width: 96,
      height: 208,
      count: 18,
      lifetime: 0.65,
      getPose: (time, { index, column, random: [depth] }, { width, height }) => {
        'worklet';
        const phase = time * 6 + index;
        return {
          x: width * (column - 0.5) + Math.sin(phase) * 16,
          y: (height + 240) * (0.5 - time ** 1.25),
          rotation: Math.cos(phase) * 0.14,
          scale: 0.65 + depth * 0.45,
        };
      },
    },
  ],
};

export const fireworks: EffectDefinition = {
  durationMs: 3000,
  backdrop: NIGHT_BACKDROP,
  layers: [
    {
      Shape: Streak,
      colors: NEON_COLORS,
      width: 84,
      height: 8,
      count: 5 * SPARKS_PER_BURST,
      groupSize: SPARKS_PER_BURST,
      lifetime: 0.5,
      getPose: (time, { index }, { width, height }) => {
        'worklet';
        const burstIndex = Math.floor(index / SPARKS_PER_BURST);
        const angle = (index / SPARKS_PER_BURST) * 2 * Math.PI;
        const radius = getEaseOut(time, 1) * (index % 2 === 0 ? 150 : 100);
        return {
          x: Math.cos(burstIndex * 2.4) * width * 0.22 + Math.cos(angle) * radius,
          y: Math.sin(burstIndex * 2.4 - 1) * height * 0.24 + Math.sin(angle) * radius + time ** 2 * 50 - 40,
          rotation: angle,
          scale: getFadeIn(time, 0.12) * (1.2 - time * 0.7),
          opacity: getFadeOut(time, 0.3),
        };
      },
    },
  ],
};

export const hearts: EffectDefinition = {
  durationMs: 2600,
  layers: [
    {
      Shape: Heart,
      colors: ['#FF7EB0', '#FF4F81', '#E85CD0'],
      width: 44,
      height: 44,
      count: 32,
      lifetime: 0.5,
      getPose: (time, { index, random: [depth] }) => {
        'worklet';
        const angle = index * 2.4;
        const radius = getEaseOut(time, 1) * (190 + depth * 110);
        return {
          x: Math.cos(angle) * radius,
          y: Math.sin(angle) * radius - time * 50,
          rotation: Math.cos(angle) * 0.5,
          scale: 0.5 + depth * 0.6,
          opacity: getFadeInOut(time, 0.25),
        };
      },
    },
    {
      Shape: Heart,
      colors: ['#FF2D5F'],
      width: 220,
      height: 220,
      count: 1,
      lifetime: 1,
      getPose: (time) => {
        'worklet';
        const pulse = Math.sin(time * 4 * Math.PI) ** 6;
        return {
          x: 0,
          y: 0,
          scale: getEaseOut(time, 0.2) * (0.82 + pulse * 0.18),
          opacity: getFadeOut(time, 0.2),
        };
      },
    },
  ],
};
