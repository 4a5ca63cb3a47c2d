export const WHITE = '#FFFFFF';
export const RED = '#D92D3A';
const BLACK = '#12141C';

/** These colors are rendered into the file, so they do not follow the theme. */
export const DRAWING_COLORS = [
  { name: 'white', color: WHITE, textColor: BLACK },
  { name: 'black', color: BLACK, textColor: WHITE },
  { name: 'red', color: RED, textColor: WHITE },
  { name: 'yellow', color: '#FFD23F', textColor: BLACK },
  { name: 'green', color: '#3DD68C', textColor: BLACK },
  { name: 'blue', color: '#2F5BEA', textColor: WHITE },
  { name: 'purple', color: '#7A3FE0', textColor: WHITE },
] as const;

export function getTextColor(backgroundColor: string): string {
  return DRAWING_COLORS.find(({ color }) => color === backgroundColor)?.textColor ?? WHITE;
}
