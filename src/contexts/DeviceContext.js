import { createContext, useContext } from 'react';

export const DeviceContext = createContext(null);

/**
 * Returns the adapters that the entry point passed to `App`.
 * @returns {typeof import('../device').nativeAdapters}
 */
export function useDevice() {
  return useContext(DeviceContext);
}
