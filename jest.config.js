const ESM_PACKAGES = "sonner-native|gifted-charts-core|@shopify/flash-list";
const IGNORED_DIRECTORIES = ["<rootDir>/server/", "<rootDir>/dist/", "<rootDir>/e2e/"];
const PLATFORM_INDEPENDENT_TESTS = "<rootDir>/(libs|db)/.*\\.test\\.ts$";

function createProject(platform, ignoredTests) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: "react-native-worklets/jest/resolver",
    testMatch: ["**/*.test.ts?(x)"],
    testPathIgnorePatterns: ["/node_modules/", ...ignoredTests],
    modulePathIgnorePatterns: IGNORED_DIRECTORIES,
    moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace("(?!(", `(?!(${ESM_PACKAGES}|`),
    ),
    setupFiles: ["react-native-gesture-handler/jestSetup", "<rootDir>/test/setup.ts"],
  };
}

module.exports = {
  projects: [createProject("ios", []), createProject("android", [PLATFORM_INDEPENDENT_TESTS])],
  // The first screen test of a run transforms the whole app.
  testTimeout: 300_000,
  // A worker grows with each suite that loads the app.
  workerIdleMemoryLimit: "2GB",
};
