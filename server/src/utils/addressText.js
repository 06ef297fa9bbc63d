import { normalizeSearchText, tokenizeText } from './searchText.js';

const TYPE_SPELLINGS = {
  quarter: ['mahallesi', 'mahalle', 'mah', 'mh'],
  street: ['sokagi', 'sokak', 'sok', 'sk', 'street'],
  avenue: ['caddesi', 'cadde', 'cad', 'cd', 'avenue'],
  boulevard: ['bulvari', 'bulvar', 'bulv', 'blv', 'bul', 'boulevard'],
  square: ['meydani', 'meydan', 'myd', 'square'],
};
const TYPES_BY_WORD = new Map(
  Object.entries(TYPE_SPELLINGS).flatMap(([type, words]) => words.map((word) => [word, type])),
);

// "No:12", "no 7/A", "No. 70-72". A number after a slash is a flat and is dropped.
const HOUSE_NUMBER_PATTERN =
  /\b(?:no|numara)[\s.:]*(\d+(?:-\d+|\s?\/\s?[a-z]\b|[a-z]\b)?)(?:\/\d+)?/;
// Floor, flat, postcode and country, which the address data does not have.
const IGNORED_PARTS_PATTERN =
  /\b(?:kat|daire|k|d)[\s.:]+\d+|\b\d{5}\b(?!\.?\s*(?:s[ok]|c[ad]))|\b(?:turkiye|turkey)\s*$/g;

export function normalizeHouseNumber(text) {
  return normalizeSearchText(text).replace(/[^\da-z-]/g, '');
}

/** Splits words at type words: "yali mh defne sk konak" has three parts, the last with no type. */
function splitIntoParts(words) {
  const parts = [{ words: [] }];
  for (const word of words) {
    const part = parts.at(-1);
    if (TYPES_BY_WORD.has(word) && part.words.length > 0) {
      part.type = TYPES_BY_WORD.get(word);
      parts.push({ words: [] });
    } else {
      part.words.push(word);
    }
  }
  return parts;
}

/**
 * Parses a typed address or a place name.
 * @returns {{ nameWords: string[], type?: string, contextWords: string[], houseNumber?: string }}
 *   `nameWords` and `type` describe the most specific part, and `contextWords` the other parts.
 */
export function parseAddress(text) {
  const normalizedText = normalizeSearchText(text);
  const labelledNumber = normalizedText.match(HOUSE_NUMBER_PATTERN)?.[1];
  const parts = splitIntoParts(
    tokenizeText(
      normalizedText.replace(HOUSE_NUMBER_PATTERN, ' ').replace(IGNORED_PARTS_PATTERN, ' '),
    ),
  );

  const streetPart = parts.findLast((part) => part.type && part.type !== 'quarter');
  const namePart = streetPart ?? parts[0];
  const unlabelledNumber = streetPart && parts.at(-1).words.find((word) => /^\d/.test(word));
  const houseNumber = labelledNumber ?? unlabelledNumber;
  return {
    nameWords: namePart.words,
    type: namePart.type,
    contextWords: parts
      .filter((part) => part !== namePart)
      .flatMap((part) => part.words)
      .filter((word) => word !== houseNumber),
    houseNumber: houseNumber && normalizeHouseNumber(houseNumber),
  };
}
