import { EntityDecoder } from '@nodable/entities';
import { XMLParser } from 'fast-xml-parser';
import { SyntaxValidator } from 'fast-xml-validator';
import { SECOND_MS } from '../time.js';
import { FileError } from './fileError.js';

/** Bounds the parser's time and memory. A file of the largest size needs 12.5 bytes a tag. */
const MAX_TAG_COUNT = 2_000_000;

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

  const parser = new XMLParser({
    attributeNamePrefix: '',
    entityDecoder: new EntityDecoder(),
    ignoreAttributes: false,
    jPath: false,
    parseTagValue: false,
    removeNSPrefix: true,
  });
  try {
    // The parser stops early at deep nesting, but accepts the unmatched tags that the validator finds.
    const document = parser.parse(text);
    SyntaxValidator.validate(text);
    return document[rootName];
  } catch (cause) {
    throw new FileError('damagedFile', { cause });
  }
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
  return typeof first === 'string' ? first : (first?.['#text'] ?? '');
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
