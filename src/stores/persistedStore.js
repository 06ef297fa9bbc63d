import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const persistedStores = [];
const memberStores = [];

/** Creates a zustand store that is saved in AsyncStorage under `name`. */
export function createPersistedStore(name, initializeState) {
  const storage = createJSONStorage(() => AsyncStorage);
  const store = create(
    persist(initializeState, { name, storage, version: 1, skipHydration: true }),
  );
  persistedStores.push(store);
  return store;
}

/** Creates a persisted store for personal data, which sign-out resets. */
export function createMemberStore(name, initializeState) {
  const store = createPersistedStore(name, initializeState);
  memberStores.push(store);
  return store;
}

export function restoreStores() {
  return Promise.all(persistedStores.map((store) => store.persist.rehydrate()));
}

export function resetMemberStores() {
  memberStores.forEach((store) => store.setState(store.getInitialState(), true));
}
