// Writes the notices that the Licences screen shows. Run it after changing `dependencies`.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { dependencies } from '../../package.json';

interface LicenseNotice {
  name: string;
  license: string;
  text: string;
}

/** Joins hard-wrapped lines, so that paragraphs reflow on a phone. */
function readParagraphs(filePath: string): string {
  return readFileSync(filePath, 'utf8')
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/-{4,}/g, '').replace(/\s+/g, ' ').trim())
    .join('\n\n')
    .trim();
}

function readNotice(name: string): LicenseNotice {
  const directory = path.join('node_modules', name);
  const { license } = JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
  const fileName = readdirSync(directory).find((entry) => /^licen[cs]e/i.test(entry));
  return {
    name,
    license,
    text: fileName ? readParagraphs(path.join(directory, fileName)) : license,
  };
}

const notices = [
  { name: 'Inter', license: 'OFL-1.1', text: readParagraphs('assets/fonts/OFL.txt') },
  // The expo-* modules share the notice of the expo package.
  ...Object.keys(dependencies)
    .filter((name) => !name.startsWith('expo-'))
    .map(readNotice),
];
writeFileSync('assets/licenses.json', `${JSON.stringify(notices, null, 2)}\n`);
