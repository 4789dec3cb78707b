const expoConfig = require('eslint-config-expo/flat');

/** A layer imports only from the layers after it. */
const LAYERS = ['app', 'components', 'services', 'rendering', 'content', 'domain'];
const LEAF_DIRECTORIES = ['constants', 'utils', 'locales'];
const TOOLING_DIRECTORIES = ['dev', 'test', 'bench', 'scripts'];
const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer,
  from: LAYERS.slice(0, index + 1),
}));
const leafZone = { target: LEAF_DIRECTORIES, from: LAYERS };
const toolingZone = {
  target: [...LAYERS, ...LEAF_DIRECTORIES, 'modules', 'index.ts'],
  from: TOOLING_DIRECTORIES,
};

const PLATFORM_PACKAGES = ['react', 'react-*', '@react-*', 'expo', 'expo-*', '@expo/*'];

function restrictPackages(directories, packages) {
  return {
    files: directories.map((directory) => `${directory}/**`),
    rules: { 'no-restricted-imports': ['error', { patterns: packages }] },
  };
}

module.exports = [
  { ignores: ['**/dist', '**/.expo', 'ios', 'android', 'screenshots', 'test-results'] },
  ...expoConfig,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'no-empty': 'error',
      'import/consistent-type-specifier-style': ['error', 'prefer-top-level'],
      // tsc checks these three, and they parse every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: { '@typescript-eslint/no-explicit-any': 'error', '@typescript-eslint/ban-ts-comment': 'error' },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    ignores: TEST_FILES,
    rules: { 'import/no-restricted-paths': ['error', { zones: [...layerZones, leafZone, toolingZone] }] },
  },
  restrictPackages(['domain', 'content'], [...PLATFORM_PACKAGES, 'three']),
  restrictPackages(['rendering'], PLATFORM_PACKAGES),
];
