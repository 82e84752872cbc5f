import { createRequire } from 'node:module';
import sharp, { type OverlayOptions } from 'sharp';

import { getCyclic } from '../get-cyclic';

const WIDTH = 900;
const HEIGHT = 600;
/** Gradients are slow to render, so the background is drawn this much smaller and enlarged. */
const BACKGROUND_SCALE = 6;
const TRANSPARENT = '#0000';

/** The centre (x, y) and edge length in pixels, and the rotation in degrees, of an illustration. */
type Placement = [x: number, y: number, size: number, rotation: number];

/** The first placement of each layout is the subject. All of them survive a 16:9 and a 4:3 crop. */
const LAYOUTS: Placement[][] = [
  [
    [450, 315, 285, 0],
    [175, 375, 140, -14],
    [725, 360, 130, 10],
    [250, 175, 95, -10],
    [660, 175, 90, 14],
  ],
  [
    [450, 310, 290, -5],
    [720, 400, 140, 12],
    [180, 250, 130, -12],
    [260, 440, 85, 12],
    [680, 205, 95, -8],
  ],
  [
    [390, 310, 300, -4],
    [660, 375, 170, 8],
    [155, 400, 110, -14],
    [620, 175, 100, 14],
    [770, 250, 70, -10],
  ],
  [
    [510, 310, 300, 4],
    [235, 370, 170, -8],
    [755, 410, 110, 12],
    [290, 190, 95, -12],
    [130, 250, 70, 10],
  ],
];

export interface PictureRecipe {
  /** Code points of five Fluent Emoji illustrations; the first is the subject. */
  illustrations: string[];
  hue: number;
  layoutIndex: number;
}

const require = createRequire(import.meta.url);

async function createOverlay(code: string, placement: Placement): Promise<OverlayOptions> {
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
  return Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg"
    width="${WIDTH / BACKGROUND_SCALE}" height="${HEIGHT / BACKGROUND_SCALE}" viewBox="0 0 ${WIDTH} ${HEIGHT}">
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
      createOverlay(getCyclic(recipe.illustrations, index), placement),
    ),
  );
  const background = await sharp(drawBackground(recipe.hue, layout)).png().toBuffer();
  return sharp(background)
    .resize(WIDTH, HEIGHT, { kernel: 'linear' })
    .composite(overlays)
    .jpeg({ quality: 96, chromaSubsampling: '4:4:4' })
    .toBuffer();
}
