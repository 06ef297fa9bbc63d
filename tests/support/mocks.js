jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));

jest.mock('expo-video', () => {
  const { useState } = require('react');
  const createVideoPlayer = jest.fn(() => ({
    play: jest.fn(),
    pause: jest.fn(),
    release: jest.fn(),
    replaceAsync: jest.fn(async () => {}),
    addListener: jest.fn(() => ({ remove: jest.fn() })),
  }));
  return {
    VideoView: 'VideoView',
    createVideoPlayer,
    useVideoPlayer: () => useState(createVideoPlayer)[0],
  };
});

jest.mock('socket.io-client', () => ({
  io: jest.fn(() => ({
    active: true,
    on: jest.fn(),
    onAny: jest.fn(),
    off: jest.fn().mockReturnThis(),
    disconnect: jest.fn(),
  })),
}));
