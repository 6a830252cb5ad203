import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

interface Manifest {
  name: string;
  version: string;
  license?: string;
  author?: string | { name: string };
}

const PACKAGE_FOLDER = /^[^\0]*[\\/]node_modules[\\/](@[^\\/]+[\\/])?[^\\/]+/;
const NOTICE_FILE = /^(licen[cs]e|copying|notice)/i;
const README_SECTION = /^#+ *licen[cs]e\b[^]*/im;
const RULE = '='.repeat(72);
// The icon library carries the font, but states only the licence of its code.
const PREFACE = `This package contains code from the following libraries.

MaterialDesignIcons.ttf is the Material Design Icons font (@mdi/font), under the
Apache License 2.0: https://www.apache.org/licenses/LICENSE-2.0`;

function licenceTextsIn(folder: string) {
  const readAll = (name: RegExp) =>
    readdirSync(folder, { withFileTypes: true })
      .filter(entry => entry.isFile() && name.test(entry.name))
      .map(entry => readFileSync(join(folder, entry.name), 'utf8'));
  const files = readAll(NOTICE_FILE);
  return files.length > 0
    ? files
    : readAll(/^readme/i).flatMap(text => README_SECTION.exec(text)?.[0] ?? []);
}

function noticeOf(folder: string) {
  const { name, version, license, author }: Manifest = JSON.parse(
    readFileSync(join(folder, 'package.json'), 'utf8'),
  );
  const texts = licenceTextsIn(folder);
  if (texts.length === 0 && !license) {
    throw new Error(`${name} states no licence, so it cannot be bundled.`);
  }
  const authorName = typeof author === 'object' ? author.name : author;
  return [
    `${name} ${version}`,
    license && `Licence: ${license}`,
    authorName && `Author: ${authorName}`,
    ...texts.map(text => `\n${text.trim()}`),
  ]
    .filter(Boolean)
    .join('\n');
}

/** The licence of every library that one of the bundled files belongs to. */
export function licencesOf(files: string[]) {
  const folders = new Set(
    files.flatMap(file => PACKAGE_FOLDER.exec(file)?.[0] ?? []),
  );
  const notices = [...new Set([...folders].map(noticeOf))].sort();
  return `${[PREFACE, ...notices].join(`\n\n${RULE}\n`)}\n`;
}
