import { parsePhoneNumber } from '../utils/contacts.js';
import { parseWebUrl } from '../utils/urls.js';

export const MAX_NAME_LENGTH = 160;
const MAX_ADDRESS_LENGTH = 300;
const MAX_URL_LENGTH = 500;

/** Returns `value` as one trimmed line without invisible characters, or null if it is empty. */
export function cleanText(value) {
  return (
    String(value ?? '')
      .normalize('NFC')
      .replace(/[\u00AD\u200B\u200E\u200F]/g, '')
      .replace(/[\s\p{Cc}]+/gu, ' ')
      .trim() || null
  );
}

/** Converts text that is all capitals to title case, by Turkish rules. Other text is unchanged. */
export function convertCapitals(text) {
  if (!text || /\p{Ll}/u.test(text)) {
    return text;
  }
  return text
    .toLocaleLowerCase('tr')
    .replace(/(?<![\p{L}'’])\p{L}/gu, (letter) => letter.toLocaleUpperCase('tr'));
}

/** Parses an optional value. One that `parseValue` rejects stays unknown and is counted. */
export function readOptionalValue(text, parseValue, { summary, label }) {
  const cleanedText = cleanText(text);
  const value = cleanedText && parseValue(cleanedText);
  if (cleanedText && !value) {
    summary.add(`unreadable ${label}`);
  }
  return value;
}

/** Returns the first number of a value such as "0212 227 30 35-36" or "444 0 000; 0850 …". */
export function parseFirstPhoneNumber(text) {
  const [firstText] = text.split(/[;,/]/);
  return parsePhoneNumber(firstText) ?? parsePhoneNumber(firstText.replace(/\s*-[^-]*$/, ''));
}

export function parseFirstWebsite(text) {
  const url = parseWebUrl(text.split(';')[0]);
  return url?.length <= MAX_URL_LENGTH ? url : null;
}

export function parseStreetAddress(text) {
  return text.length <= MAX_ADDRESS_LENGTH ? convertCapitals(text) : null;
}
