import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const OUTPUT_DIRECTORY = new URL('../../apps/mobile/assets/', import.meta.url);
const ACCENT_COLOR = '#D2361C';
const BACKGROUND = `
  <linearGradient id="background" x2="0" y2="1">
    <stop stop-color="#F0592F"/><stop offset="1" stop-color="#C72E17"/>
  </linearGradient>
  <rect x="-50" y="-50" width="100" height="100" fill="url(#background)"/>`;

/** A map pin with a fork and a knife cut out, 100 units high at `scale` 1. */
function drawLogo(color: string, scale: number): string {
  return `
    <mask id="logo">
      <g transform="scale(${scale})">
        <path fill="white" d="M0-50a40 40 0 0 1 40 40C40 14 16 37 4.5 48a6.5 6.5 0 0 1-9 0C-16 37-40 14-40-10A40 40 0 0 1 0-50Z"/>
        <g fill="none" stroke="black" stroke-width="4.5" stroke-linecap="round" stroke-linejoin="round">
          <path d="M-19-29v13a8 8 0 0 0 16 0v-13M-11-29v44"/>
          <path fill="black" d="M17 15v-44c-7 3-9 12-9 21q0 4 4 4h5"/>
        </g>
      </g>
    </mask>
    <rect x="-50" y="-50" width="100" height="100" fill="${color}" mask="url(#logo)"/>`;
}

const ICONS = [
  { name: 'icon.png', size: 1024, content: BACKGROUND + drawLogo('white', 0.66) },
  // Android crops adaptive and splash icons to the central two thirds.
  { name: 'adaptive-icon.png', size: 1024, content: drawLogo('white', 0.46) },
  { name: 'splash-icon.png', size: 1024, content: drawLogo(ACCENT_COLOR, 0.56) },
  { name: 'notification-icon.png', size: 96, content: drawLogo('white', 0.92) },
];

for (const { name, size, content } of ICONS) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="-50 -50 100 100">${content}</svg>`;
  await sharp(Buffer.from(svg)).toFile(fileURLToPath(new URL(name, OUTPUT_DIRECTORY)));
}
