const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const reactNative = require("eslint-plugin-react-native");

/** A layer imports only itself and the layers after it. */
const LAYERS = ["app", "components", "hooks", "db", "libs"];
const PRODUCT_FILES = ["./*.tsx", ...LAYERS.map((layer) => `./${layer}`)];
const TEST_FILES = ["**/__tests__/**", "test/**", "e2e/**"];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./${layer}`,
  from: LAYERS.slice(0, index + 1).map((upperLayer) => `./${upperLayer}`),
  message: `Imports go one way: ${LAYERS.join(" > ")}.`,
}));

const developmentZones = PRODUCT_FILES.map((target) => ({
  target,
  from: ["./dev", "./test", "./e2e", "./scripts"],
  message: "Product code must not import development or test code.",
}));

module.exports = defineConfig([
  globalIgnores([
    "server/",
    "android/",
    "ios/",
    "**/dist/",
    "**/.expo/",
    "libs/api/generated/",
    "db/migrations/",
    "test-results/",
    "playwright-report/",
  ]),
  expoConfig,
  {
    settings: { "import/resolver": { typescript: true } },
    // tsc reports these errors, and the rules parse every imported package to find them.
    rules: {
      "import/named": "off",
      "import/namespace": "off",
      "import/default": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    plugins: { "react-native": reactNative },
    rules: {
      "@typescript-eslint/ban-ts-comment": "error",
      "@typescript-eslint/no-explicit-any": "error",
      "react-native/no-inline-styles": "error",
    },
  },
  {
    files: ["*.tsx", ...LAYERS.map((layer) => `${layer}/**`)],
    ignores: TEST_FILES,
    rules: {
      "import/no-restricted-paths": ["error", { zones: [...layerZones, ...developmentZones] }],
      "no-restricted-syntax": [
        "error",
        {
          selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
          message: "Pass a browser stand-in from dev/ instead of testing Platform.OS.",
        },
        {
          selector:
            "MemberExpression[property.name=/^[gs]et(FullYear|Month|Date|Day|Hours|Minutes)$/]",
          message: "Hermes keeps the previous UTC offset after a change of zone: use libs/time.",
        },
        {
          selector:
            "MemberExpression[object.name='Intl'][property.name!=/^(Collator|DateTimeFormat|NumberFormat)$/]",
          message: "Hermes implements only Collator, DateTimeFormat and NumberFormat.",
        },
        {
          selector: "MemberExpression[property.name=/^(toSorted|groupBy)$/]",
          message: "Not available in every Hermes release: use sort on a copy, or libs/group-by.",
        },
      ],
    },
  },
  { files: ["**/*.js"], languageOptions: { globals: { __dirname: "readonly" } } },
  // jest.mock factories cannot use imports.
  { files: TEST_FILES, rules: { "@typescript-eslint/no-require-imports": "off" } },
  // A Playwright fixture must destructure its first parameter, and its `use` is not React's hook.
  { files: ["e2e/**"], rules: { "no-empty-pattern": "off", "react-hooks/rules-of-hooks": "off" } },
]);
