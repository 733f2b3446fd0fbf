import { readFileSync } from 'node:fs';
import path from 'node:path';
import { getOrCreate } from '../utils/collections';
import { PALETTES } from '../world/palettes';
import type { Artwork, Palette } from '../world/types';

/** Every file in `art/` is painted in these colors. */
const KEY_COLORS: readonly string[] = PALETTES.violet;
const KEY_SKIN_TONE = '#D9A07C';

const shapeCache = new Map<string, string>();

const readShape = (shape: string) =>
  getOrCreate(shapeCache, shape, () =>
    readFileSync(path.join(__dirname, 'art', `${shape}.svg`), 'utf8').replace(
      /<\/?svg[^>]*>/g,
      '',
    ),
  );

/** The recolored elements of a shape. Its ids are prefixed, so that shapes can share a document. */
export const drawShape = ({
  shape,
  palette,
  finish,
  skinTone = KEY_SKIN_TONE,
  pipCount = 3,
}: Artwork) =>
  readShape(shape)
    .replace(/#[0-9A-F]{6}/g, color =>
      color === KEY_SKIN_TONE
        ? skinTone
        : (palette[KEY_COLORS.indexOf(color)] ?? color),
    )
    .replace(
      /id="finish-(\w+)" opacity="\d"/g,
      (_, name) => `opacity="${name === finish ? 1 : 0}"`,
    )
    .replace(
      /id="pip-(\d)" opacity="1"/g,
      (_, pip) => `opacity="${Number(pip) <= pipCount ? 1 : 0.25}"`,
    )
    .replace(/\bid="|url\(#/g, `$&${shape}-`);

export const drawBackground = ([, paint, shade]: Palette) => `
  <linearGradient id="background" x2="1" y2="1"><stop stop-color="${shade}"/><stop offset="1" stop-color="${paint}"/></linearGradient>
  <rect width="100%" height="100%" fill="url(#background)"/>`;

/** A `width` by `height` document that `viewBox` covers, cropped at the center. */
export const createDocument = (
  width: number,
  height: number,
  viewBox: string,
  content: string,
) =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="${viewBox}" preserveAspectRatio="xMidYMid slice">${content}</svg>`;
