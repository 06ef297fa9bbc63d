import { useState } from 'react';
import { useDebounce } from 'use-debounce';

const DEBOUNCE_MS = 300;

/** State for a search field. `q` follows `text` after a pause, and is undefined while empty. */
export function useSearchText(initialText = '') {
  const [text, setText] = useState(initialText);
  const [debouncedText] = useDebounce(text.trim(), DEBOUNCE_MS);
  return { text, setText, q: (text && debouncedText) || undefined };
}
