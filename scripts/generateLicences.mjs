// Generates the list of the Licences screen from the lock file's runtime packages. With --check,
// writes nothing and fails when the committed file is stale.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';

const OUTPUT_PATH = 'src/screens/Licences/licences.json';
const LICENCE_FILE_NAME = /^licen[cs]e/i;
const COPYRIGHT_LINE = /^\W*copyright (\(c\)|©|\d).*$/gim;

function readLicenceFile(directory) {
  const fileName = readdirSync(directory)
    .sort()
    .find((name) => LICENCE_FILE_NAME.test(name));
  return fileName ? readFileSync(`${directory}/${fileName}`, 'utf8') : '';
}

function unwrapParagraphs(text) {
  return text
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean)
    .join('\n\n');
}

// Optional packages are build tools for one operating system, and differ between machines.
const entries = Object.entries(JSON.parse(readFileSync('package-lock.json')).packages).filter(
  ([path, { dev, devOptional, optional, link }]) =>
    path.startsWith('node_modules/') && !dev && !devOptional && !optional && !link,
);

// Most licences differ only in their copyright line, so the rest is stored once.
const texts = [];
const packageByName = new Map();
for (const [path, { license = 'See the text' }] of entries) {
  const name = path.split('node_modules/').at(-1);
  const content = readLicenceFile(path);
  const notice = (content.match(COPYRIGHT_LINE) ?? []).map((line) => line.trim()).join('\n');
  const text = unwrapParagraphs(content.replace(COPYRIGHT_LINE, ''));
  if (text && !texts.includes(text)) texts.push(text);
  packageByName.set(name, { name, licence: license, notice, textIndex: texts.indexOf(text) });
}
const packages = [...packageByName.keys()].sort().map((name) => packageByName.get(name));
const output = `${JSON.stringify({ packages, texts }, null, 1)}\n`;

if (!process.argv.includes('--check')) {
  writeFileSync(OUTPUT_PATH, output);
} else if (readFileSync(OUTPUT_PATH, 'utf8') !== output) {
  console.error(`${OUTPUT_PATH} is stale. Run npm run generate:licences.`);
  process.exitCode = 1;
}
