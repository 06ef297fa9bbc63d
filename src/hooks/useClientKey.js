import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

/** Returns a key that is constant while a form is open, so that a retry creates no duplicate. */
export function useClientKey() {
  const [clientKey] = useState(randomUUID);
  return clientKey;
}
