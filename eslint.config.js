const expoConfig = require("eslint-config-expo/flat");
const { defineConfig, globalIgnores } = require("eslint/config");
const tseslint = require("typescript-eslint");

const TEST_FILES = ["**/*.test.{ts,tsx}", "**/*.spec.ts", "frontend/testing/**"];

/** Imports run one way: dev → frontend → core, and dev → backend → core. */
function restrictImports(directory, workspaces, packages = []) {
  const patterns = [
    { regex: `^(@roomrose/|(\\.\\./)+)(${workspaces.join("|")})(/|$)` },
    ...packages.map((name) => ({ regex: `^${name}` })),
  ];
  return {
    files: [`${directory}/**`],
    ignores: TEST_FILES,
    rules: { "no-restricted-imports": ["error", { patterns }] },
  };
}

module.exports = defineConfig([
  globalIgnores([
    "**/dist",
    "**/.expo",
    "**/.cache",
    "**/generated",
    "test-results",
    "screenshots",
  ]),
  expoConfig,
  {
    rules: {
      // tsc checks these; the rules parse every imported package and triple the lint time.
      "import/default": "off",
      "import/named": "off",
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      eqeqeq: "error",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      ...Object.assign({}, ...tseslint.configs.strict.map((config) => config.rules)),
      "@typescript-eslint/consistent-type-imports": ["error", { fixStyle: "inline-type-imports" }],
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_", ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: TEST_FILES,
    rules: {
      "@typescript-eslint/explicit-function-return-type": "off",
      "@typescript-eslint/no-non-null-assertion": "off",
    },
  },
  restrictImports("core", ["frontend", "backend", "dev"], ["react", "expo", "node:"]),
  restrictImports("frontend", ["backend", "dev"]),
  restrictImports("backend", ["frontend", "dev"]),
]);
