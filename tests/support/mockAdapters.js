import { useImperativeHandle } from 'react';
import { Pressable } from 'react-native';

export function createMockAdapters({ token }) {
  const showRegion = jest.fn();

  function MapView({ ref, markers = [] }) {
    useImperativeHandle(ref, () => ({ showRegion }));
    return markers.map(({ key, label, onPress }) => (
      <Pressable key={key} role="button" aria-label={label} onPress={onPress} />
    ));
  }

  return {
    MapView,
    showRegion,
    DateTimePicker: 'DateTimePicker',
    WebView: 'WebView',
    calendar: { addEvent: jest.fn(async () => true) },
    backgroundLocation: { start: jest.fn(async () => {}), stop: jest.fn(async () => {}) },
    files: {
      copyDraftFile: jest.fn(async (uri) => uri.split('/').pop()),
      getDraftFileUri: jest.fn(async (fileName) => `file:///drafts/${fileName}`),
      deleteDraftFile: jest.fn(async () => {}),
      clearDraftFiles: jest.fn(async () => {}),
      shareTextFile: jest.fn(async () => {}),
      shareRemoteFile: jest.fn(async () => {}),
    },
    notifications: {
      requestPermission: jest.fn(async () => true),
      hasPermission: jest.fn(async () => true),
      showMessage: jest.fn(),
      replaceSchedule: jest.fn(async () => {}),
      onOpen: jest.fn(),
      clearAll: jest.fn(),
    },
    secureStore: { getItem: jest.fn(async () => token), setItem: jest.fn(), removeItem: jest.fn() },
    radio: { playStream: jest.fn(() => jest.fn()) },
    pushService: null,
    createFilePart: async (file) => file,
    openSettings: jest.fn(),
    setAppearance: jest.fn(),
    shareText: jest.fn(),
  };
}
