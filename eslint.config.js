// Lint rules for the app, its tests and its scripts.
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

// Each layer may import only from the layers after it.
const LAYERS = ['navigation', 'screens', 'components', 'hooks', 'contexts', 'services', 'utils', '{constants,config}'];

const layerZones = LAYERS.slice(1).flatMap((layer, index) =>
  LAYERS.slice(0, index + 1).map((above) => ({ target: `./src/${layer}/**`, from: `./src/${above}/**` })),
);

const screenZones = require('node:fs')
  .readdirSync(`${__dirname}/src/screens`)
  .map((screen) => ({ target: `./src/screens/${screen}`, from: './src/screens', except: [`./${screen}`] }));

const HERMES = 'Hermes, the engine on phones, lacks this.';

const MISSING_IN_HERMES = [
  'MemberExpression[property.name=/^(toSorted|groupBy|fromAsync|Segmenter|ListFormat|isWellFormed)$/]',
  'Identifier[name="Iterator"]',
  'CallExpression[callee.property.name=/^(map|filter|reduce|find|some|every|flatMap|forEach|take|drop|toArray)$/]' +
    '[callee.object.callee.property.name=/^(keys|values|entries|matchAll)$/]' +
    ':not([callee.object.callee.object.name="Object"])',
].map((selector) => ({ selector, message: HERMES }));

const COLOR_IN_STYLE = {
  selector: 'Property[key.name=/[cC]olor$|^boxShadow$/] > Literal[value=/#|rgb|hsl|^(white|black)$/]',
  message: 'Take colors from the theme.',
};

module.exports = [
  { ignores: ['dist/', 'build/', 'public/', '.expo/', 'test-results/', 'ios/', 'android/'] },
  ...expo,
  {
    rules: {
      'no-undef': 'error',
      'no-unused-vars': ['error', { varsIgnorePattern: '^_', argsIgnorePattern: '^_' }],
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: [...layerZones, ...screenZones] }],
    },
  },
  {
    files: ['App.js', 'index.js', 'src/**'],
    rules: { 'no-restricted-syntax': ['error', ...MISSING_IN_HERMES, COLOR_IN_STYLE] },
  },
  {
    files: ['src/utils/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react', 'react-*', '@react-*', 'expo', 'expo-*', '@expo*', '@shopify/*'] },
      ],
      'no-restricted-properties': [
        'error',
        { object: 'Math', property: 'random' },
        { object: 'Date', property: 'now' },
      ],
    },
  },
  { files: ['*.config.js', 'scripts/**', 'bench/**', 'tests/**'], languageOptions: { globals: globals.node } },
  { files: ['tests/**'], ignores: ['tests/browser/**'], languageOptions: { globals: globals.jest } },
];
