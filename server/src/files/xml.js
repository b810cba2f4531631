import sax from 'sax';
import { SECOND_MS } from '../time.js';
import { FileError } from './fileError.js';

/** Bounds the parser's time and memory. A file of the largest size needs 12.5 bytes a tag. */
const MAX_TAG_COUNT = 2_000_000;
const MAX_NESTING_DEPTH = 100;

const TEXT_KEY = '#text';

const FIRST_ELEMENT_PATTERN = /<(?:[\w.-]{1,64}:)?(\w{1,64})[\s/>]/;
const COMMENT_PATTERN = /<!--[^]*?(?:-->|$)/g;

// Some exporters write their locale's decimal comma, or add the unit that the format implies.
const NUMBER_PATTERN = /^([-+]?\d+(?:[.,]\d+)?(?:e[-+]?\d+)?) ?(?:m|s|w|bpm|rpm)?$/i;
const INSTANT_PATTERN = /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d:\d\d(?:\.\d+)?) ?(Z|[+-]\d\d:?\d\d)?$/;

/**
 * @param {string} text
 * @returns {string | null} The root element's name without its prefix, or null if `text` is not XML.
 */
export function findRootName(text) {
  if (!text.startsWith('<')) return null;
  return FIRST_ELEMENT_PATTERN.exec(text.replace(COMMENT_PATTERN, ''))?.[1] ?? null;
}

/**
 * Prefixes are dropped unchecked, since exporters choose their own and often declare none.
 *
 * @param {string} text
 * @param {string} rootName From `findRootName`.
 * @returns {object} The root element. Attributes are properties like children, and all values are
 *   strings.
 */
export function parseXml(text, rootName) {
  // No exporter writes a DOCTYPE, and its entities can expand without bound.
  if (text.includes('<!DOCTYPE')) throw new FileError('unsupportedFormat');
  if (!new RegExp(`</(?:[\\w.-]+:)?${rootName}\\s*>`).test(text)) {
    throw new FileError('truncatedFile');
  }
  if (countTags(text) > MAX_TAG_COUNT) throw new FileError('fileTooLarge');

  try {
    return buildTree(text)[rootName];
  } catch (cause) {
    throw new FileError('damagedFile', { cause });
  }
}

// One strict pass both validates and reads. A DOM parser is too slow for a file of the largest size.
function buildTree(text) {
  const document = {};
  const openElements = [document];
  const parser = sax.parser(true, { position: false });
  parser.onerror = (error) => {
    throw error;
  };
  parser.onopentag = ({ attributes }) => {
    if (openElements.length > MAX_NESTING_DEPTH) {
      throw new RangeError(`Elements are nested deeper than ${MAX_NESTING_DEPTH} levels.`);
    }
    if (openElements.length === 1 && Object.keys(document).length > 0) {
      throw new SyntaxError('The document has a second root element.');
    }
    const element = {};
    for (const name in attributes) addProperty(element, name, attributes[name].trim());
    openElements.push(element);
  };
  parser.ontext = parser.oncdata = (content) => {
    const element = openElements.at(-1);
    if (TEXT_KEY in element) element[TEXT_KEY] += content;
    else if (content.trim() !== '') element[TEXT_KEY] = content;
  };
  parser.onclosetag = (name) => {
    const element = openElements.pop();
    addProperty(openElements.at(-1), name, simplifyElement(element));
  };
  parser.write(text).close();
  return document;
}

// An element that holds only text becomes that text.
function simplifyElement(element) {
  if (!(TEXT_KEY in element)) return element;
  element[TEXT_KEY] = element[TEXT_KEY].trim();
  return Object.keys(element).length === 1 ? element[TEXT_KEY] : element;
}

// A repeated name becomes an array.
function addProperty(element, qualifiedName, value) {
  const name = qualifiedName.slice(qualifiedName.indexOf(':') + 1);
  if (name === '__proto__' || qualifiedName.startsWith('xmlns')) return;
  if (!Object.hasOwn(element, name)) element[name] = value;
  else if (Array.isArray(element[name])) element[name].push(value);
  else element[name] = [element[name], value];
}

function countTags(text) {
  let tagCount = 0;
  for (let index = text.indexOf('<'); index !== -1; index = text.indexOf('<', index + 1)) {
    tagCount += 1;
  }
  return tagCount;
}

/**
 * @param {unknown} element
 * @param {string} name
 * @returns {object[]} The children called `name`, however many there are.
 */
export function listChildren(element, name) {
  return [element?.[name] ?? []].flat();
}

/**
 * @param {unknown} element An attribute, an element, or repeated elements, of which the first counts.
 * @returns {string}
 */
export function readText(element) {
  const first = Array.isArray(element) ? element[0] : element;
  return typeof first === 'string' ? first : (first?.[TEXT_KEY] ?? '');
}

/**
 * @param {unknown} element
 * @returns {number | null} Null for an absent value and for placeholders such as `--` or `nan`.
 */
export function readNumber(element) {
  const match = NUMBER_PATTERN.exec(readText(element));
  return match && Number(match[1].replace(',', '.'));
}

/**
 * @param {unknown} element
 * @returns {number | null} Unix time in seconds. GPX and TCX times without an offset are UTC.
 */
export function readTimeS(element) {
  const match = INSTANT_PATTERN.exec(readText(element));
  if (!match) return null;
  const [, date, time, offset = 'Z'] = match;
  const timeMs = Date.parse(`${date}T${time}${offset}`);
  return Number.isNaN(timeMs) ? null : timeMs / SECOND_MS;
}
