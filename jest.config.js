const ES_MODULES = [
  "@exodus",
  "htmlparser2",
  "entities",
  "dom(handler|utils|elementtype|-serializer)",
  "image-dimensions",
];
const PHONE_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "standard-navigation",
  "tamagui",
  "@tamagui",
  "@shopify/flash-list",
  "@likashefqet",
];

const transformOnly = (packages) => [
  `/node_modules/(?!(.*/node_modules/)?(${packages.join("|")}))`,
];
const moduleNameMapper = { "^@/(.*)$": "<rootDir>/src/$1" };

const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ["<rootDir>/tests/phone"],
  resolver: "react-native-worklets/jest/resolver.js",
  setupFiles: [
    "react-native-gesture-handler/jestSetup",
    "<rootDir>/tests/phone/support/native_modules.ts",
  ],
  transformIgnorePatterns: transformOnly([...PHONE_PACKAGES, ...ES_MODULES]),
  moduleNameMapper: {
    ...moduleNameMapper,
    "^lucide-react-native/icons/(.*)$":
      "<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js",
    "^react-native-gesture-handler/ReanimatedSwipeable$":
      "<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable",
  },
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: "core",
      roots: ["<rootDir>/tests/core"],
      transform: { "\\.[jt]s$": ["babel-jest", { caller: { name: "metro", platform: "web" } }] },
      transformIgnorePatterns: transformOnly(["expo", ...ES_MODULES]),
      moduleNameMapper,
    },
    phone("ios"),
    phone("android"),
  ],
};
