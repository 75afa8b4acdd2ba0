// Packages that ship only as ES modules or as untranspiled source.
const TRANSPILED_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "standard-navigation",
  "@shopify/flash-list",
  "sonner-native",
  "uuid",
  "supercluster",
  "kdbush",
  "gifted-charts-core",
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    resolver: "react-native-worklets/jest/resolver",
    modulePathIgnorePatterns: ["<rootDir>/server/(node_modules|dist)"],
    moduleNameMapper: {
      "^@/(.*)$": "<rootDir>/$1",
      "^@domain/(.*)$": "<rootDir>/server/src/domain/$1",
    },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSPILED_PACKAGES.join("|")})`],
    setupFilesAfterEnv: ["<rootDir>/test/setup.ts"],
  };
}

const SCREEN_TESTS = "<rootDir>/{components,hooks,platform}/**/*.test.{ts,tsx}";

module.exports = {
  testTimeout: 120_000,
  // libs/ has no platform branches, so its tests run once.
  projects: [
    createProject("ios", [SCREEN_TESTS, "<rootDir>/libs/**/*.test.ts"]),
    createProject("android", [SCREEN_TESTS]),
  ],
};
