// Renders the app icon, the Android adaptive icon layers, and the splash and notification images.
import { Buffer } from 'node:buffer';
import { mkdir } from 'node:fs/promises';

import sharp from 'sharp';

const OUTPUT_DIRECTORY = 'assets';
const BRAND_COLOR = '#0e9384';
const VIEW_BOX_SIZE = 100;

/** Three stacked layers, drawn around the origin and 100 units wide. */
const MARK = `
  <g stroke="#fff" stroke-width="8" stroke-linecap="round" stroke-linejoin="round">
    <path d="M0 -45 46 -22 0 1 -46 -22Z" fill="#fff" />
    <path d="M-46 0 0 23 46 0M-46 22 0 45 46 22" fill="none" />
  </g>`;

type IconSpecification = {
  fileName: string;
  pixelSize: number;
  /** The mark's width as a fraction of the image's. */
  markScale: number;
  background: keyof typeof BACKGROUNDS;
};

const BACKGROUNDS = {
  none: '',
  square: `<rect width="100%" height="100%" fill="${BRAND_COLOR}" />`,
  rounded: `<rect width="100%" height="100%" rx="22.5%" fill="${BRAND_COLOR}" />`,
};

// Android masks an adaptive icon to a circle of 66/108 of its size; the mark's corners fit in it.
const ICONS: IconSpecification[] = [
  { fileName: 'icon.png', pixelSize: 1024, markScale: 0.58, background: 'square' },
  { fileName: 'android-icon-foreground.png', pixelSize: 1024, markScale: 0.38, background: 'none' },
  { fileName: 'android-icon-monochrome.png', pixelSize: 1024, markScale: 0.38, background: 'none' },
  { fileName: 'splash-icon.png', pixelSize: 1024, markScale: 0.58, background: 'rounded' },
  { fileName: 'notification-icon.png', pixelSize: 96, markScale: 0.88, background: 'none' },
  { fileName: 'favicon.png', pixelSize: 48, markScale: 0.66, background: 'rounded' },
];

async function writeIcon({ fileName, pixelSize, markScale, background }: IconSpecification) {
  const center = VIEW_BOX_SIZE / 2;
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}">
      ${BACKGROUNDS[background]}
      <g transform="translate(${center} ${center}) scale(${markScale})">${MARK}</g>
    </svg>`;
  const image = sharp(Buffer.from(svg)).resize(pixelSize);
  // The App Store rejects an icon with an alpha channel.
  if (background === 'square') image.removeAlpha();
  await image.png({ compressionLevel: 9 }).toFile(`${OUTPUT_DIRECTORY}/${fileName}`);
}

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
await Promise.all(ICONS.map(writeIcon));
