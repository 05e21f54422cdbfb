const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

// Imports run downward: a layer may import only the layers listed after it.
const LAYERS = [
  ['app'],
  ['features'],
  ['components'],
  ['hooks'],
  ['operations'],
  ['stores', 'services'],
  ['locales'],
  ['constants'],
  ['domain'],
];
const NON_APP_DIRECTORIES = ['dev', 'scripts', 'bench', 'e2e', '__tests__', 'plugins'];
const APP_DIRECTORIES = LAYERS.flat();

const listFeatures = () => {
  const { existsSync, readdirSync } = require('node:fs');
  return existsSync('features') ? readdirSync('features') : [];
};

const createZone = (target, from, except) => ({ target, from, ...(except && { except }) });

const zones = [
  ...LAYERS.flatMap((layer, layerIndex) =>
    layer.flatMap((directory) =>
      [...LAYERS.slice(0, layerIndex + 1).flat(), 'adapters', ...NON_APP_DIRECTORIES]
        .filter((other) => other !== directory)
        .map((other) => createZone(directory, other)),
    ),
  ),
  ...listFeatures().map((name) => createZone(`features/${name}`, 'features', [name])),
  createZone([...APP_DIRECTORIES, 'adapters'], 'engine', ['protocol']),
  createZone('adapters', [...LAYERS.slice(0, 5).flat(), 'stores', ...NON_APP_DIRECTORIES]),
  createZone('engine', [
    ...APP_DIRECTORIES.filter((directory) => directory !== 'domain'),
    'adapters',
    ...NON_APP_DIRECTORIES,
  ]),
  createZone('index.ts', NON_APP_DIRECTORIES),
];

module.exports = defineConfig([
  { ignores: ['**/build/', '**/dist/', '**/android/', '**/.expo/'] },
  expoConfig,
  {
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      // tsc checks these, in a fraction of the time.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: [...APP_DIRECTORIES, 'adapters', 'engine'].map((directory) => `${directory}/**`),
    rules: {
      'no-console': 'error',
      'import/no-nodejs-modules': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector: "MemberExpression[object.name='Platform'][property.name='OS']",
          message: 'App code targets Android only. Pass a stand-in through DeviceServices.',
        },
      ],
    },
  },
  {
    files: ['engine/**', 'domain/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', '@expo/*'] }] },
  },
]);
