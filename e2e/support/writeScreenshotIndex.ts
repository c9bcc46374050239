import { existsSync, readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { SCREENSHOT_DIRECTORY } from './screenshots';

function renderArea(area: string) {
  const fileNames = readdirSync(path.join(SCREENSHOT_DIRECTORY, area));
  const stateNames = new Set(fileNames.map(fileName => fileName.split('.')[0]));
  const states = [...stateNames].map(stateName => {
    const images = fileNames
      .filter(fileName => fileName.startsWith(`${stateName}.`))
      .map(
        fileName =>
          `<a href="${area}/${fileName}"><img src="${area}/${fileName}" alt="${fileName}" height="360" loading="lazy"></a>`,
      );
    return `<h3>${stateName}</h3><p>${images.join(' ')}</p>`;
  });
  return `<details><summary>${area}</summary>${states.join('\n')}</details>`;
}

export default function writeScreenshotIndex() {
  if (!existsSync(SCREENSHOT_DIRECTORY)) {
    return;
  }
  const areas = readdirSync(SCREENSHOT_DIRECTORY).filter(name => name !== 'index.html');
  writeFileSync(
    path.join(SCREENSHOT_DIRECTORY, 'index.html'),
    `<!doctype html><meta charset="utf-8"><title>Edgehelm screenshots</title>
<style>body { font-family: sans-serif; background: #dad7cf } summary { padding: 6px } p { overflow-x: auto; white-space: nowrap }</style>
<h1>Edgehelm screenshots</h1>${areas.map(renderArea).join('\n')}`,
  );
}
