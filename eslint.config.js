const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const typescript = require('typescript-eslint');

/** Each folder may import those after it in its chain, and no other. */
const PHONE_CHAIN = ['app', 'components', 'lib', 'store', 'types', 'domain'];
const SERVER_CHAIN = ['cli', 'api', 'server', 'types', 'domain'];
const LAYERS = [...new Set([...PHONE_CHAIN, ...SERVER_CHAIN])];
const PHONE_LAYERS = PHONE_CHAIN.slice(0, 4);

/** The specification's closed list, then the platform and the peers that those libraries need to run. */
const PHONE_LIBRARIES = [
  ...['expo-router', 'axios', '@react-native-async-storage/async-storage', '@react-native-picker/picker'],
  ...['react-native-svg', '@expo/vector-icons', 'react-native-toast-message', 'react-native-paper'],
  ...['react-native-gesture-handler', 'expo-constants', 'expo-image-picker', 'expo-notifications'],
  ...['react', 'react-native', 'react-native-safe-area-context', 'expo-font'],
];

/** @type {(layer: string) => string[]} */
const mayImport = (layer) =>
  [PHONE_CHAIN, SERVER_CHAIN].flatMap((chain) =>
    chain.includes(layer) ? chain.slice(chain.indexOf(layer)) : [],
  );

/** @type {(libraries: string[], message: string) => { regex: string, message: string }} */
const onlyLibraries = (libraries, message) => ({
  regex: `^(?!\\.|@/${libraries.map((name) => `|${name}(/|$)`).join('')})`,
  message,
});

/** @type {(layers: string[]) => string[]} */
const filesOf = (layers) => layers.map((layer) => `${layer}/**`);

module.exports = defineConfig([
  { ignores: ['dist', '.expo', 'android', 'ios', 'test-results'] },
  expo,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
        },
      ],
      'import/no-restricted-paths': [
        'error',
        {
          zones: LAYERS.map((layer) => ({
            target: layer,
            from: [...LAYERS, 'tests', 'bench', 'scripts'].filter(
              (other) => !mayImport(layer).includes(other),
            ),
            message: 'Imports run one way: see docs/architecture.md.',
          })),
        },
      ],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['tests/**'],
    languageOptions: {
      parser: typescript.parser,
      parserOptions: { project: ['tsconfig.json', 'tsconfig.server.json'] },
    },
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-import-type-side-effects': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'no-restricted-syntax': [
        'error',
        { selector: 'TSAsExpression > TSAsExpression', message: 'No double casts.' },
        ...['JSXExpressionContainer > Literal[raw=/^[\'"]/]', 'JSXText[value=/\\S|^ +$/]'].map((text) => ({
          selector: `JSXElement[openingElement.name.name=/View$|^(Box|Card)$/] > ${text}`,
          message: 'A phone throws on text outside a Text, where the web draws it.',
        })),
      ],
    },
  },
  // A schema and its type share a name.
  { files: ['types/**'], rules: { '@typescript-eslint/no-redeclare': 'off' } },
  {
    files: filesOf(PHONE_LAYERS),
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: [{ name: '@expo/vector-icons', message: 'Import one icon set by its own path.' }],
          patterns: [
            onlyLibraries(PHONE_LIBRARIES, "The phone's list of libraries is closed."),
            {
              regex: '^@/types/',
              allowTypeImports: true,
              message: 'The phone imports types only: schemas bring zod.',
            },
          ],
        },
      ],
    },
  },
  {
    files: filesOf(['domain']),
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [onlyLibraries([], 'The domain uses no library.')] },
      ],
    },
  },
  {
    files: filesOf([...PHONE_LAYERS, 'domain']),
    rules: {
      'no-restricted-properties': [
        'error',
        ...[
          { property: 'toSorted' },
          { object: 'Object', property: 'groupBy' },
          { object: 'Intl', property: 'RelativeTimeFormat' },
        ].map((name) => ({ ...name, message: 'Hermes does not have it.' })),
        ...['toLocaleString', 'toLocaleDateString', 'toLocaleTimeString', 'localeCompare'].map(
          (property) => ({ property, message: 'It differs between platforms.' }),
        ),
      ],
    },
  },
  {
    files: ['*.js', 'scripts/**', 'tests/**'],
    languageOptions: { globals: { __dirname: 'readonly', Buffer: 'readonly' } },
  },
]);
