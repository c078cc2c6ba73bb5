import { Buffer } from 'node:buffer';

import sharp from 'sharp';

import type { LogoSource } from './find-logo-source.mts';

type Color = { r: number; g: number; b: number };
type Pixel = Color & { alpha: number };

/** 64 points at 3x. */
const IMAGE_SIZE = 192;
const SOURCE_SIZE = 384;
/** A square glyph spans 58% of the image, and any glyph stays inside the circle that clips it. */
const GLYPH_DIAGONAL = IMAGE_SIZE * 0.82;
const MAX_GLYPH_SIDE = IMAGE_SIZE * 0.72;
/** Above this relative luminance, a white glyph has less than 2:1 contrast. */
const MAX_LUMINANCE_FOR_WHITE_GLYPH = 0.475;
/** A pixel whose darkest channel is above this value counts as white. */
const WHITE_THRESHOLD = 225;
/** The darkest channel of every tile color is below this value. */
const TILE_THRESHOLD = 140;
const TRANSPARENT = { r: 0, g: 0, b: 0, alpha: 0 };

/** Renders a square PNG: the glyph in white or black, centered on the brand color. */
export async function renderLogo(source: LogoSource): Promise<Buffer> {
  const pixels = await rasterizeSvg(source.svg);
  const background = source.color ? parseHexColor(source.color) : findMostFrequentColor(pixels);
  if (!background) throw new Error(`Icon "${source.name}" has no opaque colored pixel`);
  const glyphLevel = getLuminance(background) > MAX_LUMINANCE_FOR_WHITE_GLYPH ? 0 : 255;
  const glyph = await renderGlyph(source, pixels, glyphLevel);

  return sharp({ create: { width: IMAGE_SIZE, height: IMAGE_SIZE, channels: 3, background } })
    .composite([{ input: glyph, gravity: 'centre' }])
    .png({ palette: true, colors: 16, dither: 0, compressionLevel: 9 })
    .toBuffer();
}

async function rasterizeSvg(svg: string): Promise<Pixel[]> {
  const bytes = await sharp(Buffer.from(svg))
    .resize(SOURCE_SIZE, SOURCE_SIZE, { fit: 'contain', background: TRANSPARENT })
    .ensureAlpha()
    .raw()
    .toBuffer();
  return Array.from({ length: SOURCE_SIZE ** 2 }, (_, index) => {
    const rgba = bytes.readUInt32BE(index * 4);
    return { r: rgba >>> 24, g: (rgba >>> 16) & 255, b: (rgba >>> 8) & 255, alpha: rgba & 255 };
  });
}

async function renderGlyph(source: LogoSource, pixels: Pixel[], level: number): Promise<Buffer> {
  const alphas = pixels.map((pixel) => {
    const isInGlyph = source.isTile ? getDarkestChannel(pixel) > TILE_THRESHOLD : !isWhite(pixel);
    return isInGlyph ? pixel.alpha : 0;
  });
  if (!alphas.includes(255)) throw new Error(`Icon "${source.name}" renders an empty glyph`);

  const bytes = Buffer.alloc(pixels.length * 4, level);
  alphas.forEach((alpha, index) => bytes.writeUInt8(alpha, index * 4 + 3));
  const { data, info } = await sharp(bytes, {
    raw: { width: SOURCE_SIZE, height: SOURCE_SIZE, channels: 4 },
  })
    .trim({ background: TRANSPARENT })
    .png()
    .toBuffer({ resolveWithObject: true });

  const scale = Math.min(
    GLYPH_DIAGONAL / Math.hypot(info.width, info.height),
    MAX_GLYPH_SIDE / Math.max(info.width, info.height),
  );
  return sharp(data)
    .resize(Math.round(info.width * scale))
    .toBuffer();
}

function getDarkestChannel({ r, g, b }: Color): number {
  return Math.min(r, g, b);
}

function isWhite(color: Color): boolean {
  return getDarkestChannel(color) > WHITE_THRESHOLD;
}

function findMostFrequentColor(pixels: Pixel[]): Color | undefined {
  const coloredPixels = pixels.filter((pixel) => pixel.alpha === 255 && !isWhite(pixel));
  const pixelsByColor = Map.groupBy(coloredPixels, ({ r, g, b }) => `${r},${g},${b}`);
  const pixel = [...pixelsByColor.values()].sort((a, b) => b.length - a.length)[0]?.[0];
  return pixel && { r: pixel.r, g: pixel.g, b: pixel.b };
}

function parseHexColor(hexColor: string): Color {
  const [r = 0, g = 0, b = 0] = Buffer.from(hexColor.slice(1), 'hex');
  return { r, g, b };
}

/** WCAG 2 relative luminance. */
function getLuminance({ r, g, b }: Color): number {
  return 0.2126 * linearizeChannel(r) + 0.7152 * linearizeChannel(g) + 0.0722 * linearizeChannel(b);
}

function linearizeChannel(channel: number): number {
  const fraction = channel / 255;
  return fraction <= 0.04045 ? fraction / 12.92 : ((fraction + 0.055) / 1.055) ** 2.4;
}
