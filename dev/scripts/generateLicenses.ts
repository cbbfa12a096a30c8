import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { dependencies } from '@/package.json';

import { REPOSITORY_ROOT } from './environment';

interface LicenseEntry {
  name: string;
  license: string;
  text: string;
}

/** For a package that ships no license file, the text is the address of its standard license. */
function readLicenseEntry(name: string): LicenseEntry {
  const directory = path.join(REPOSITORY_ROOT, 'node_modules', name);
  const { license } = JSON.parse(
    readFileSync(path.join(directory, 'package.json'), 'utf8'),
  ) as LicenseEntry;
  const texts = readdirSync(directory)
    .filter((fileName) => /^licen[cs]e/i.test(fileName))
    .map((fileName) => readFileSync(path.join(directory, fileName), 'utf8').trim());
  // Joins hard-wrapped lines, so that paragraphs wrap at the phone's width.
  const text = texts.join('\n\n').replace(/(?<=\S) *\r?\n *(?=\S)/g, ' ');
  return { name, license, text: text || `https://spdx.org/licenses/${license}.html` };
}

writeFileSync(
  path.join(REPOSITORY_ROOT, 'src/data/licenses.json'),
  `${JSON.stringify(Object.keys(dependencies).map(readLicenseEntry), null, 2)}\n`,
);
