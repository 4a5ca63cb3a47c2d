import { processColor } from 'react-native';
import { OUTGOING_COLORS } from '../../src/features/messages/bubble/use-bubble-colors';
import { wallpaperIdsSchema, WALLPAPERS } from '../../src/features/settings/appearance/appearance';
import { IDENTITY_COLORS } from '../../src/ui/avatar-appearance';
import { darkTheme, lightTheme, palette, primaryGradient } from '../../src/ui/theme';

// WCAG 2.2, success criterion 1.4.3 (level AA).
const MIN_TEXT_CONTRAST = 4.5;
const MIN_LARGE_TEXT_CONTRAST = 3;

/** Composites layers, listed from top to bottom, and returns the linear value of one ARGB channel. */
function getLinearChannel(layers: string[], bitOffset: number): number {
  const value = layers.reduceRight((backdrop, color) => {
    const argb = Number(processColor(color));
    const alpha = (argb >>> 24) / 255;
    const channel = ((argb >>> bitOffset) & 0xff) / 255;
    return alpha * channel + (1 - alpha) * backdrop;
  }, 0);
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
}

function getLuminance(layers: string[]): number {
  const [red, green, blue] = [16, 8, 0].map((bitOffset) => getLinearChannel(layers, bitOffset));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(textColor: string, backgroundLayers: string[]): number {
  const luminances = [getLuminance([textColor, ...backgroundLayers]), getLuminance(backgroundLayers)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** Returns the lowest contrast of textColor on any of backgrounds, each covered by tint. */
function getMinContrast(textColor: string, backgrounds: readonly string[], tint = 'transparent'): number {
  return Math.min(...backgrounds.map((background) => getContrast(textColor, [tint, background])));
}

it('computes a contrast of 4.54 for #767676 on white', () => {
  expect(getContrast('#767676', [palette.white])).toBeCloseTo(4.54);
});

it('gives button labels AA contrast', () => {
  expect(getMinContrast(palette.white, [...primaryGradient, palette.red])).toBeGreaterThanOrEqual(
    MIN_TEXT_CONTRAST,
  );
});

it('gives text AA contrast on the scrim over a white photo', () => {
  expect(getContrast(darkTheme.colors.text, [palette.scrim, palette.white])).toBeGreaterThanOrEqual(
    MIN_TEXT_CONTRAST,
  );
});

it.each(IDENTITY_COLORS)('gives avatar initials large-text AA contrast on $gradient', ({ gradient }) => {
  expect(getMinContrast(palette.white, gradient)).toBeGreaterThanOrEqual(MIN_LARGE_TEXT_CONTRAST);
});

describe.each([
  ['outgoing', OUTGOING_COLORS, primaryGradient],
  ['light incoming', lightTheme.colors, [lightTheme.colors.incomingBubble]],
  ['dark incoming', darkTheme.colors, [darkTheme.colors.incomingBubble]],
] as const)('the %s bubble', (_name, colors, backgrounds) => {
  it.each(['text', 'secondaryText', 'accent'] as const)('gives %s AA contrast', (token) => {
    expect(getMinContrast(colors[token], backgrounds)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it.each(['text', 'accent'] as const)('gives %s AA contrast in quotes and reactions', (token) => {
    expect(getMinContrast(colors[token], backgrounds, colors.accentTint)).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  it('gives the selected reaction AA contrast', () => {
    expect(getContrast(colors.onAccent, [colors.accent])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});

describe.each([
  ['light', lightTheme, 'lightThemeText'],
  ['dark', darkTheme, 'darkThemeText'],
] as const)('the %s theme', (colorScheme, { colors }, senderToken) => {
  const screenBackgrounds = [colors.background, colors.surface, colors.groupedBackground, colors.card];

  it.each(['text', 'secondaryText', 'accent'] as const)('gives %s AA contrast on every screen', (token) => {
    expect(getMinContrast(colors[token], screenBackgrounds)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it.each(['background', 'card', 'incomingBubble'] as const)('gives danger AA contrast on %s', (token) => {
    expect(getContrast(colors.danger, [colors[token]])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it('gives unread badges AA contrast', () => {
    expect(getMinContrast(colors.onAccent, [colors.accent, colors.secondaryText])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  it.each(IDENTITY_COLORS.map((identity) => identity[senderToken]))(
    'gives a sender name in %s AA contrast',
    (color) => {
      expect(getContrast(color, [colors.incomingBubble])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );

  it.each([...wallpaperIdsSchema.shape[colorScheme].options])(
    'gives chips AA contrast on the %s wallpaper',
    (id) => {
      expect(getMinContrast(palette.white, WALLPAPERS[id], colors.chip)).toBeGreaterThanOrEqual(
        MIN_TEXT_CONTRAST,
      );
    },
  );

  it('gives chips AA contrast on a white photo', () => {
    expect(getContrast(palette.white, [colors.chip, palette.white])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });
});
