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
