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

// The preview or Jest provides these, so only a phone would show that Hermes does not.
const GLOBALS_MISSING_IN_HERMES = [
  'addEventListener',
  'Buffer',
  'CompressionStream',
  'createImageBitmap',
  'crypto',
  'DecompressionStream',
  'document',
  'indexedDB',
  'localStorage',
  'location',
  'matchMedia',
  'MessageChannel',
  'navigator',
  'OffscreenCanvas',
  'process',
  'WebAssembly',
  'window',
  'Worker',
];
// The engine page runs from Chrome 97. `lib` in tsconfig.json excludes the built-ins after ES2023.
const GLOBALS_MISSING_IN_OLD_WEBVIEWS = [
  'Buffer',
  'CompressionStream',
  'DecompressionStream',
  'process',
  'structuredClone',
];
const UNSUPPORTED_PROPERTIES = [
  ...['toReversed', 'toSorted', 'toSpliced', 'with'].map((property) => ({ property })),
  ...['any', 'timeout'].map((property) => ({ object: 'AbortSignal', property })),
  ...['DisplayNames', 'ListFormat', 'RelativeTimeFormat', 'Segmenter'].map((property) => ({
    object: 'Intl',
    property,
  })),
].map((entry) => ({ ...entry, message: 'Hermes or Chrome 97 does not provide it.' }));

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
      'no-restricted-globals': ['error', ...GLOBALS_MISSING_IN_HERMES],
      'no-restricted-properties': ['error', ...UNSUPPORTED_PROPERTIES],
      'no-restricted-syntax': [
        'error',
        {
          selector: "MemberExpression[object.name='Platform'][property.name='OS']",
          message: 'App code targets Android only. Pass a stand-in through DeviceServices.',
        },
        {
          selector:
            "JSXOpeningElement:not(:has(JSXIdentifier[name='aria-live'])) > JSXAttribute[name.name='role'] Literal[value='alert']",
          message: 'Android announces role="alert" only together with aria-live.',
        },
      ],
    },
  },
  {
    files: ['engine/**'],
    rules: { 'no-restricted-globals': ['error', ...GLOBALS_MISSING_IN_OLD_WEBVIEWS] },
  },
  {
    files: ['engine/**', 'domain/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', '@expo/*'] }] },
  },
]);
