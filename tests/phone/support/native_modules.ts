// Stand-ins for the native side of each library. The libraries' own JavaScript runs where it can.
jest.mock("react-native-reanimated", () => ({
  ...require("react-native-reanimated/mock"),
  useAnimatedRef: () => require("react").useState(() => jest.fn())[0],
  useComposedEventHandler: () => undefined,
}));
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("react-native/Libraries/Components/ToastAndroid/ToastAndroid", () => ({
  default: { show: jest.fn() },
}));
jest.mock("react-native/Libraries/Utilities/codegenNativeCommands", () => {
  const commands = { setTextAndSelection: jest.fn() };
  return { __esModule: true, default: () => commands };
});
jest.mock("expo-crypto", () => ({ randomUUID: () => require("node:crypto").randomUUID() }));
jest.mock("expo-font", () => ({ useFonts: () => [true, null] }));
jest.mock("expo-localization", () => ({ getLocales: jest.fn(() => [{ languageCode: "en" }]) }));
jest.mock("expo/fetch", () => ({ fetch: jest.fn(() => Promise.reject(new Error("No signal"))) }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn(async () => undefined) }));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-image-picker", () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock("expo-clipboard", () => ({ hasImageAsync: jest.fn(), getImageAsync: jest.fn() }));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));
jest.mock("expo-linking", () => ({
  addEventListener: jest.fn(),
  createURL: (path) => `golftipnotebook://${path}`,
  getLinkingURL: jest.fn(() => null),
  openURL: jest.fn(async () => true),
  openSettings: jest.fn(async () => undefined),
}));
jest.mock("expo-share-intent/build/ExpoShareIntentModule", () => ({
  __esModule: true,
  default: require("./share_module").shareModule,
}));
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: box(800),
    measureFirstChildLayout: box(800),
    measureItemLayout: box(80),
  };
});
jest.mock("@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker", () => ({}));
jest.mock("@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker", () => ({}));
jest.mock(
  "@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker",
  () => ({}),
);
jest.mock(
  "@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker",
  () => ({}),
);

// Seeing Node's Buffer, the library would trust Expo's UTF-8-only TextDecoder. A phone has none.
const nodeBuffer = globalThis.Buffer;
globalThis.Buffer = undefined;
require("@exodus/bytes/encoding.js");
globalThis.Buffer = nodeBuffer;
