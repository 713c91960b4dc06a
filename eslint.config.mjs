import js from "@eslint/js";
import reactHooks from "eslint-plugin-react-hooks";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";
import ts from "typescript-eslint";

// From the top down. A floor imports only from those below it.
const FLOORS = [
  "app",
  "providers",
  "components",
  "hooks",
  "stores",
  "api",
  "theme",
  "i18n",
  "config",
  "core",
];

const BANNED = [
  { regex: "^lucide-react-native$", message: "The index adds 2.65 MB. Import one icon at a time." },
  { regex: "^expo-constants$", message: "The app does not use expo-constants." },
  { regex: "^\\.\\./", message: "Import across folders with @/." },
];
const TAMAGUI = { regex: "^tamagui$|^@tamagui/(?!colors)", message: "Use components/ui." };
const FRAMEWORKS = {
  regex: "^(react|expo|zustand|i18next|@react)",
  message: "core is plain TypeScript.",
};

// Node and browsers have these, and the phone's Hermes does not.
const MISSING_ON_HERMES = [
  ...["toSorted", "toReversed", "toSpliced"].map((property) => ({ property })),
  ...["Object", "Map"].map((object) => ({ object, property: "groupBy" })),
  ...["PluralRules", "Segmenter", "RelativeTimeFormat", "ListFormat"].map((property) => ({
    object: "Intl",
    property,
  })),
  { object: "crypto", property: "randomUUID" },
];

function importRules(floor, extra) {
  const above = FLOORS.slice(0, FLOORS.indexOf(floor));
  const upward = {
    regex: `^@/(${above.join("|")})/`,
    message: `${floor} imports only from below.`,
  };
  return { "no-restricted-imports": ["error", { patterns: [...BANNED, upward, ...extra] }] };
}

export default defineConfig([
  globalIgnores([".expo", "android", "build", "dist", "ios"]),
  js.configs.recommended,
  ts.configs.strict,
  { languageOptions: { globals: { ...globals.node, ...globals.browser, ...globals.jest } } },
  {
    files: ["src/**", "tools/**"],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-floating-promises": "error",
      "@typescript-eslint/no-unsafe-call": "error",
      "@typescript-eslint/no-unsafe-member-access": "error",
    },
  },
  {
    files: ["src/**"],
    extends: [reactHooks.configs.flat.recommended],
    rules: { "no-restricted-properties": ["error", ...MISSING_ON_HERMES] },
  },
  ...FLOORS.map((floor) => ({
    files: [`src/${floor}/**`],
    rules: importRules(floor, floor === "core" ? [TAMAGUI, FRAMEWORKS] : [TAMAGUI]),
  })),
  { files: ["src/components/ui/**"], rules: importRules("components", []) },
  {
    files: ["tests/**", "e2e/**"],
    rules: {
      "no-irregular-whitespace": ["error", { skipStrings: true, skipTemplates: true }],
      // Jest's mock factories cannot use imports.
      "@typescript-eslint/no-require-imports": "off",
    },
  },
]);
