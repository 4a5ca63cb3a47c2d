import sharp from 'sharp';

const PALETTE_BY_NAME = {
  sunset: { sky: ['#3b3276', '#ee5f7c', '#ffb36b'], ridges: ['#4b2c70', '#2c1c4d', '#171029'] },
  day: { sky: ['#62b9ff', '#bfe6ff', '#f1f4e4'], ridges: ['#6b95b8', '#3f6f7e', '#214b46'] },
  desert: { sky: ['#ffb870', '#ffdca4', '#ffedc9'], ridges: ['#d9854a', '#a9542f', '#5f2d22'] },
} as const;

export type LandscapeName = keyof typeof PALETTE_BY_NAME;

/** Returns a JPEG of a mountain range. The square drawing is cropped to width and height. */
export function drawLandscape(name: LandscapeName, width: number, height: number): Promise<Buffer> {
  const { sky, ridges } = PALETTE_BY_NAME[name];
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"
      viewBox="0 0 100 100" preserveAspectRatio="xMidYMid slice">
      <linearGradient id="sky" x2="0" y2="1">
        <stop stop-color="${sky[0]}"/>
        <stop offset="0.38" stop-color="${sky[1]}"/>
        <stop offset="0.62" stop-color="${sky[2]}"/>
      </linearGradient>
      <rect width="100" height="100" fill="url(#sky)"/>
      <circle cx="58" cy="51" r="12" fill="#fff4d6" opacity="0.25"/>
      <circle cx="58" cy="51" r="7" fill="#fff4d6"/>
      <path d="M0 63 15 51 27 58 42 44 57 61 71 50 85 60 100 52V100H0Z" fill="${ridges[0]}"/>
      <path d="M0 74 19 64 34 73 53 62 73 75 88 67 100 72V100H0Z" fill="${ridges[1]}"/>
      <path d="M0 85Q22 77 48 85T100 83V100H0Z" fill="${ridges[2]}"/>
    </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 95 }).toBuffer();
}
