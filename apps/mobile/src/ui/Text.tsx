import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { type Theme, useTheme } from './theme';

export const MAX_FONT_SCALE = 2;
/** The limit for text that is already large, or that has no room to wrap. */
export const MAX_COMPACT_FONT_SCALE = 1.4;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: keyof Theme['colors'];
}

export function Text({ variant = 'body', color = 'text', style, ...props }: TextProps): ReactNode {
  const { colors } = useTheme();
  const isTitle = variant === 'largeTitle' || variant === 'title';
  return (
    <NativeText
      maxFontSizeMultiplier={isTitle ? MAX_COMPACT_FONT_SCALE : MAX_FONT_SCALE}
      {...props}
      style={[typography[variant], { color: colors[color] }, style]}
    />
  );
}

export const typography = StyleSheet.create({
  largeTitle: { fontSize: 28, fontWeight: '700', letterSpacing: -0.4 },
  title: { fontSize: 22, fontWeight: '600' },
  headline: { fontSize: 16.5, fontWeight: '600' },
  body: { fontSize: 16 },
  subhead: { fontSize: 15 },
  label: { fontSize: 13.5, fontWeight: '600' },
  footnote: { fontSize: 13 },
  caption: { fontSize: 11.5 },
});
