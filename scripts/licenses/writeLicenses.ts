import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { collectLicenses } from './collectLicenses';

const PROJECT_ROOT = path.resolve(__dirname, '../..');
const OUTPUT_PATH = 'src/screens/settings/licenses.json';

// One element per line keeps the diff of a dependency update readable.
function formatArray(elements: unknown[]): string {
  return `[\n${elements.map(element => JSON.stringify(element)).join(',\n')}\n]`;
}

const { packages, paragraphs } = collectLicenses(PROJECT_ROOT);
writeFileSync(
  path.join(PROJECT_ROOT, OUTPUT_PATH),
  `{"packages": ${formatArray(packages)}, "paragraphs": ${formatArray(paragraphs)}}\n`,
);
console.log(`${OUTPUT_PATH}: ${packages.length} packages`);
