jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);

jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);

// jest-expo has no mock for the native module that @expo/ui reads at import on Android.
jest.mock("../node_modules/@expo/ui/src/jetpack-compose/ExpoUIModule", () => ({
  ExpoUIModule: { getMaterialColors: () => ({}) },
}));

// A socket that never connects. renderApp emits the server's events on it.
jest.mock("socket.io-client", () => ({
  io: jest.fn(() => {
    const socket = new (require("node:events").EventEmitter)();
    return Object.assign(socket, { connect: () => socket, disconnect: () => socket });
  }),
}));

jest.mock("expo-crypto", () => ({
  ...jest.requireActual("expo-crypto"),
  randomUUID: () => require("node:crypto").randomUUID(),
}));

jest.mock("expo-localization", () => ({
  getCalendars: jest.fn(() => [
    { uses24hourClock: false, timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone },
  ]),
  getLocales: () => [{ languageTag: "en-US", currencyCode: "USD", measurementSystem: "us" }],
}));

// expo-router's testing library installs this mock, which lacks a hook that toasts and skeletons call.
jest.mock("react-native-reanimated/mock", () => ({
  ...jest.requireActual("react-native-reanimated/mock"),
  useReducedMotion: () => false,
}));

// Jest has no layout engine, so FlashList gets a 400 x 900 window and 60 pt items.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 60, height: 60 }),
}));
