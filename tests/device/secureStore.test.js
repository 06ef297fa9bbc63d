import * as SecureStore from 'expo-secure-store';
import { secureStore } from '../../src/device/secureStore';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK: 'afterFirstUnlock',
  setItemAsync: jest.fn(),
}));

describe('secureStore', () => {
  it('stores a value so that a locked phone can read it', async () => {
    await secureStore.setItem('key', 'value');

    expect(SecureStore.setItemAsync).toHaveBeenCalledWith('key', 'value', {
      keychainAccessible: 'afterFirstUnlock',
    });
  });
});
