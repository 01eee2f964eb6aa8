import 'react-native-gesture-handler/jestSetup';
import { TextDecoder } from 'node:util';

Object.assign(globalThis, { TextDecoder });

// These have no JavaScript behind them without a phone.
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measured = (height: number) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measured(844),
    measureFirstChildLayout: measured(844),
    measureItemLayout: measured(72),
  };
});
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));
jest.mock('expo-video', () => {
  const player = { status: 'readyToPlay', play: jest.fn(), addListener: () => ({ remove: jest.fn() }) };
  const createVideoPlayer = jest.fn(() => ({
    ...player,
    duration: 83,
    generateThumbnailsAsync: jest.fn(async () => [{ uri: 'file:///frame.jpg' }]),
    release: jest.fn(),
  }));
  return { useVideoPlayer: jest.fn(() => player), createVideoPlayer, VideoView: () => null };
});
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({ ImageManipulator: { manipulate: jest.fn() } }));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  requestCameraPermissionsAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(async () => null),
}));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => undefined),
}));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));
jest.mock('expo-web-browser');

// Every feed's address answers as a thermometer would.
jest.mock('../../services/feeds/fetchReply', () => ({
  fetchReply: jest.fn(async () => ({ body: new Uint8Array(Buffer.from('{"temperature": 21.5}')) })),
}));

// React takes a stack trace for every element, and Jest has raised their length to 100.
Error.stackTraceLimit = 10;
