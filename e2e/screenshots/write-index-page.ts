import { readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

const PAGE_HEAD = `<!doctype html>
<meta charset="utf-8">
<title>Screenshots</title>
<style>
  body { margin: 32px; background: #e7e2db; color: #1c1917; font: 14px system-ui; }
  figure { display: inline-block; margin: 0 20px 20px 0; text-align: center; vertical-align: top; }
  img { display: block; width: 260px; margin-bottom: 8px; border-radius: 28px; }
</style>`;

function renderFigure(fileName: string): string {
  const [, state, variant] = fileName.split('.');
  return `<figure><a href="${fileName}"><img src="${fileName}" alt="" loading="lazy"></a>${state} · ${variant}</figure>`;
}

/** Lists every picture in `outputDirectory`, including those of earlier runs. */
export async function writeIndexPage(outputDirectory: string): Promise<string> {
  const fileNames = (await readdir(outputDirectory)).filter((name) => name.endsWith('.png')).sort();
  const screens = new Set(fileNames.map((name) => name.split('.')[0]));
  const sections = [...screens].flatMap((screen) => [
    `<h2>${screen}</h2>`,
    ...fileNames.filter((name) => name.startsWith(`${screen}.`)).map(renderFigure),
  ]);
  const path = join(outputDirectory, 'index.html');
  await writeFile(path, [PAGE_HEAD, ...sections].join('\n'));
  return path;
}
