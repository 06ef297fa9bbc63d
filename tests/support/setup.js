import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager, onlineManager, timeoutManager } from '@tanstack/react-query';
import { act, cleanup, configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';
import i18n from '../../src/locales/i18n';
import { queryClient } from '../../src/services/queryClient';
import { useModalStore } from '../../src/stores/modalStore';
import { resetMemberStores } from '../../src/stores/persistedStore';
import { usePreferencesStore } from '../../src/stores/preferencesStore';

setUpTests();
i18n.options.parseMissingKeyHandler = (key) => {
  throw new Error(`Missing translation: key=${key}`);
};
configure({ asyncUtilTimeout: 15_000 });
notifyManager.setNotifyFunction((notify) => act(notify));

// Garbage-collection timers of cached queries must not keep the test process alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  clearInterval: (timer) => clearInterval(timer),
});

afterEach(async () => {
  cleanup();
  jest.useRealTimers();
  queryClient.clear();
  onlineManager.setOnline(true);
  resetMemberStores();
  useModalStore.setState(useModalStore.getInitialState());
  usePreferencesStore.setState(usePreferencesStore.getInitialState());
  await AsyncStorage.clear();
  jest.clearAllMocks();
});
