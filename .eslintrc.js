/** The top-level directories that each production directory may import. */
const ALLOWED_IMPORTS = {
  model: [],
  theme: [],
  formatters: ['model'],
  services: ['model'],
  documents: ['model', 'formatters'],
  server: ['model', 'formatters'],
  platform: ['model', 'services'],
  stores: ['model', 'services'],
  contexts: ['model', 'services', 'stores'],
  components: ['model', 'formatters', 'theme', 'contexts', 'assets'],
  screens: [
    'model',
    'formatters',
    'documents',
    'theme',
    'contexts',
    'components',
    'navigation/routes.ts',
  ],
  navigation: ['model', 'theme', 'contexts', 'components', 'screens'],
};

const DEVICE_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@react-native-async-storage/async-storage',
  '@react-native-clipboard/clipboard',
  '@react-native-community/geolocation',
  '@react-native-community/image-editor',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  'react-native-biometrics',
  'react-native-bootsplash',
  'react-native-calendar-events',
  'react-native-camera-kit',
  'react-native-contacts',
  'react-native-date-picker',
  'react-native-html-to-pdf',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-maps',
  'react-native-notify-kit',
  'react-native-quick-crypto',
  'react-native-share',
  'react-native-skeleton-placeholder',
];

const importZones = [
  ...Object.entries(ALLOWED_IMPORTS).map(([directory, allowedPaths]) => ({
    target: directory,
    from: '.',
    except: [directory, 'node_modules', ...allowedPaths],
  })),
  { target: ['App.tsx', 'index.js'], from: ['dev', '__tests__'] },
  { target: 'App.tsx', from: ['platform', 'server'] },
];

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:react/jsx-runtime'],
  plugins: ['import'],
  ignorePatterns: ['build', 'coverage', 'vendor', '!.*.js'],
  settings: {
    'import/extensions': ['.ts', '.tsx'],
    'import/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
    'import/resolver': { node: { extensions: ['.js', '.ts', '.tsx'] } },
  },
  rules: {
    curly: 'error',
    'import/no-cycle': ['error', { ignoreExternal: true }],
    'import/no-duplicates': 'error',
    'import/no-restricted-paths': [
      'error',
      { basePath: __dirname, zones: importZones },
    ],
    'import/order': [
      'error',
      {
        groups: [['builtin', 'external'], 'parent', 'sibling'],
        alphabetize: { order: 'asc', caseInsensitive: true },
      },
    ],
    'no-console': 'error',
    'no-restricted-imports': ['error', ...DEVICE_LIBRARIES],
    'react-native/no-inline-styles': 'error',
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      excludedFiles: ['__tests__/**'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {
        '@typescript-eslint/consistent-type-imports': 'error',
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          { allowExpressions: true },
        ],
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-unsafe-function-type': 'error',
      },
    },
    {
      files: ['platform/**', '__tests__/platform/**'],
      rules: { 'no-restricted-imports': 'off' },
    },
    {
      files: ['dev/**', 'server/**', '__tests__/**'],
      env: { node: true },
    },
    { files: ['dev/**'], rules: { 'no-console': 'off' } },
  ],
};
