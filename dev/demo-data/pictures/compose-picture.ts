import { createRequire } from 'node:module';

import sharp, { type OverlayOptions } from 'sharp';

import { getCyclic } from '../get-cyclic';

const WIDTH = 1200;
const HEIGHT = 800;
const TRANSPARENT = '#0000';

/** The centre (x, y) and edge length in pixels, and the rotation in degrees, of an illustration. */
type Placement = [x: number, y: number, size: number, rotation: number];

/** The first placement of each layout is the subject. All of them survive a 16:9 and a 4:3 crop. */
const LAYOUTS: Placement[][] = [
  [
    [600, 420, 380, 0],
    [235, 500, 190, -14],
    [965, 480, 170, 10],
    [330, 235, 125, -10],
    [880, 235, 120, 14],
  ],
  [
    [600, 410, 390, -5],
    [960, 530, 185, 12],
    [240, 330, 175, -12],
    [345, 585, 115, 12],
    [905, 275, 125, -8],
  ],
  [
    [520, 410, 400, -4],
    [880, 500, 230, 8],
    [205, 530, 150, -14],
    [830, 235, 130, 14],
    [1030, 330, 95, -10],
  ],
  [
    [680, 410, 400, 4],
    [315, 490, 230, -8],
    [1005, 545, 145, 12],
    [385, 250, 125, -12],
    [170, 330, 95, 10],
  ],
];

export interface PictureRecipe {
  /** Code points of five Fluent Emoji illustrations; the first is the subject. */
  illustrations: string[];
  hue: number;
  layoutIndex: number;
}

const require = createRequire(import.meta.url);

async function placeIllustration(code: string, placement: Placement): Promise<OverlayOptions> {
  const [x, y, size, rotation] = placement;
  const { data, info } = await sharp(
    require.resolve(`@lobehub/fluent-emoji-3d/assets/${code}.webp`),
  )
    .resize(size)
    .rotate(rotation, { background: TRANSPARENT })
    .raw()
    .toBuffer({ resolveWithObject: true });
  return {
    input: data,
    raw: { width: info.width, height: info.height, channels: info.channels },
    left: Math.round(x - info.width / 2),
    top: Math.round(y - info.height / 2),
  };
}

function drawBackground(hue: number, layout: Placement[]): Buffer {
  const shadows = layout.map(
    ([x, y, size]) =>
      `<ellipse cx="${x}" cy="${y + size * 0.3}" rx="${size * 0.6}" ry="${size * 0.42}" fill="url(#shadow)"/>`,
  );
  return Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    <radialGradient id="tint" r="0.7">
      <stop offset="0.1" stop-color="hsl(${hue}, 72%, 94%)"/>
      <stop offset="1" stop-color="hsl(${hue}, 52%, 79%)"/>
    </radialGradient>
    <radialGradient id="shadow">
      <stop offset="0.2" stop-color="hsl(${hue}, 45%, 28%)" stop-opacity="0.24"/>
      <stop offset="1" stop-color="hsl(${hue}, 45%, 28%)" stop-opacity="0"/>
    </radialGradient>
    <rect width="100%" height="100%" fill="url(#tint)"/>
    ${shadows.join('')}
  </svg>`);
}

/** Returns a JPEG that arranges the illustrations of `recipe` on a tinted background. */
export async function composePicture(recipe: PictureRecipe): Promise<Buffer> {
  const layout = getCyclic(LAYOUTS, recipe.layoutIndex);
  const overlays = await Promise.all(
    layout.map((placement, index) =>
      placeIllustration(getCyclic(recipe.illustrations, index), placement),
    ),
  );
  return sharp(drawBackground(recipe.hue, layout))
    .composite(overlays)
    .jpeg({ quality: 96, chromaSubsampling: '4:4:4' })
    .toBuffer();
}
