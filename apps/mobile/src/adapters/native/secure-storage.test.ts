import { setItemAsync } from 'expo-secure-store';
import { nativeSecureStorage } from './secure-storage.ts';

jest.mock('expo-secure-store', () => ({
  setItemAsync: jest.fn(),
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this-device',
}));

test('stores a value that is readable after the first unlock and stays out of backups', async () => {
  await nativeSecureStorage.setItem('key', 'value');

  expect(setItemAsync).toHaveBeenCalledWith('key', 'value', { keychainAccessible: 'this-device' });
});
