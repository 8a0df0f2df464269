const NODE_PROJECT_OPTIONS = {
  transform: { "\\.(m?js|jsx|tsx?)$": ["babel-jest", { presets: ["babel-preset-expo"] }] },
  // Reading a global through Jest's sandbox is slow, which dominates pixel loops.
  sandboxInjectedGlobals: ["Math"],
};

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

function createAppProject(platform, testMatch) {
  return createProject(platform, testMatch, [...ES_MODULE_PACKAGES, ...REACT_NATIVE_PACKAGES], {
    preset: `jest-expo/${platform}`,
    transform: { "\\.mjs$": "babel-jest" },
    resolver: "react-native-worklets/jest/resolver",
    // Metro loads gesture-handler's source. In its CommonJS build, Babel does not recognise the
    // gesture callbacks as worklets, and the library reports that as an error.
    moduleNameMapper: {
      "^react-native-gesture-handler$": "react-native-gesture-handler/src",
      "^react-native-gesture-handler/(ReanimatedSwipeable)$":
        "react-native-gesture-handler/src/components/$1",
    },
    setupFiles: [
      "<rootDir>/frontend/testing/mockNativeLibraries.ts",
      "<rootDir>/frontend/testing/unrefQueryTimers.ts",
    ],
  });
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    createProject(
      "node",
      ["{core,backend,dev,bench,scripts}/**/*.test.ts"],
      ES_MODULE_PACKAGES,
      NODE_PROJECT_OPTIONS,
    ),
    // `npm run test:data` selects this project and sets DATA_DIR.
    createProject("data", ["**/*.data.test.ts"], ES_MODULE_PACKAGES, {
      ...NODE_PROJECT_OPTIONS,
      testPathIgnorePatterns: ["/node_modules/"],
    }),
    createAppProject("ios", ["frontend/**/!(*.android).test.{ts,tsx}"]),
    createAppProject("android", ["frontend/index.test.tsx", "frontend/**/*.android.test.tsx"]),
  ],
};
