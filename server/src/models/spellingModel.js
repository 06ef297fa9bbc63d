import { sortBy, uniq } from 'lodash-es';
import { insertRows } from '../db.js';
import { isOneEditApart, listDeletionVariants } from '../utils/spelling.js';

// Two words are one edit apart only if they share a variant: the word itself, or the word with
// one letter deleted. Storing the variants makes a lookup cost one key per letter.

export function insertWords(connection, words) {
  const rows = uniq(words).flatMap((word) =>
    listDeletionVariants(word).map((variant) => ({ variant, word })),
  );
  return insertRows(connection, 'wordVariants', rows, { ignoreDuplicates: true });
}

/** Returns, for each of `words`, the known words that are one edit away. */
export async function findCorrections(connection, words) {
  const candidates = await connection('wordVariants')
    .distinct()
    .whereIn('variant', words.flatMap(listDeletionVariants))
    .pluck('word');
  // A typo rarely changes the first letter, so those corrections come last.
  return words.map((word) =>
    sortBy(
      candidates.filter((candidate) => isOneEditApart(word, candidate)),
      (candidate) => candidate[0] !== word[0],
    ),
  );
}
