import { range, uniq } from 'lodash-es';

// Latin, Cyrillic and Arabic letters.
const CORRECTABLE_WORD_PATTERN = /^[a-zа-я\u0620-\u064A]{3,24}$/;

/** Returns `word` and its forms with one letter deleted. Numbers and short words have none. */
export function listDeletionVariants(word) {
  if (!CORRECTABLE_WORD_PATTERN.test(word)) {
    return [];
  }
  return uniq([
    word,
    ...range(word.length).map((index) => word.slice(0, index) + word.slice(index + 1)),
  ]);
}

/** Whether one insertion, deletion, substitution or transposition turns `first` into `second`. */
export function isOneEditApart(first, second) {
  if (first === second) {
    return false;
  }
  let index = 0;
  while (first[index] === second[index]) {
    index += 1;
  }
  const firstSuffix = first.slice(index);
  const secondSuffix = second.slice(index);
  return (
    firstSuffix === secondSuffix.slice(1) ||
    firstSuffix.slice(1) === secondSuffix ||
    firstSuffix.slice(1) === secondSuffix.slice(1) ||
    firstSuffix.charAt(1) + firstSuffix.charAt(0) + firstSuffix.slice(2) === secondSuffix
  );
}
