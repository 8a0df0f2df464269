const transform = { "\\.(m?js|jsx|tsx?)$": ["babel-jest", { presets: ["babel-preset-expo"] }] };

/** Packages that publish only ES modules, which Jest has to transpile. */
const ES_MODULE_PACKAGES = [
  "d3-.*",
  "image-meta",
  "internmap",
  "uuid",
  "polyclip-ts",
  "splaytree-ts",
  "react-error-boundary",
];
/** Packages that publish untranspiled React Native source. */
const REACT_NATIVE_PACKAGES = [
  "(jest-)?@?react-native.*",
  "@?expo.*",
  "@react-navigation",
  "standard-navigation",
  "@shopify",
  "@gorhom",
];

function createProject(displayName, testMatch, packages, options) {
  return {
    displayName,
    testMatch: testMatch.map((pattern) => `<rootDir>/${pattern}`),
    testPathIgnorePatterns: ["/node_modules/", "\\.data\\.test\\.ts$"],
    transformIgnorePatterns: [`/node_modules/(?!(${packages.join("|")})/)`],
    setupFilesAfterEnv: ["<rootDir>/core/testing/configureFastCheck.ts"],
    ...options,
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    createProject("node", ["{core,backend,dev,bench,scripts}/**/*.test.ts"], ES_MODULE_PACKAGES, {
      transform,
    }),
    // `npm run test:data` selects this project and sets DATA_DIR.
    createProject("data", ["**/*.data.test.ts"], ES_MODULE_PACKAGES, {
      transform,
      testPathIgnorePatterns: ["/node_modules/"],
    }),
    createProject(
      "app",
      ["frontend/**/*.test.{ts,tsx}"],
      [...ES_MODULE_PACKAGES, ...REACT_NATIVE_PACKAGES],
      {
        preset: "jest-expo",
        transform: { "\\.mjs$": "babel-jest" },
        resolver: "react-native-worklets/jest/resolver",
        setupFiles: ["<rootDir>/frontend/testing/mockNativeLibraries.ts"],
      },
    ),
  ],
};
