/** Each layer may import only from the layers after it, and from any `types.ts`. */
const layers = [
  ['app'],
  ['navigation'],
  ['screens'],
  ['components', 'modules'],
  ['hooks'],
  ['store'],
  ['services'],
  ['i18n', 'theme'],
  ['config'],
  ['utils'],
];

const layerZones = layers.flatMap((layer, layerIndex) =>
  layer.map(directory => ({
    target: `./src/${directory}`,
    from: layers
      .slice(0, layerIndex + 1)
      .flat()
      .filter(other => other !== directory)
      .map(other => `./src/${other}/**`)
      .concat('./dev/**'),
    except: ['**/src/**/types.ts'],
  })),
);

const phoneOnlyPackages = [
  '@d11/react-native-fast-image',
  '@dr.pogodin/react-native-fs',
  '@preeternal/react-native-cookie-manager',
  '@react-native-async-storage/async-storage',
  '@react-native-documents/picker',
  '@react-native-masked-view/masked-view',
  'react-native-background-fetch',
  'react-native-get-random-values',
  'react-native-haptic-feedback',
  'react-native-keychain',
  'react-native-linear-gradient',
  'react-native-localize',
  'react-native-notify-kit',
  'react-native-share',
  'react-native-video',
  'react-native-view-shot',
  'react-native-webview',
].map(name => ({ name, message: 'Use the Device interface.' }));

const iconIndex = {
  name: 'lucide-react-native',
  message: 'The index adds 2.2 MB: import lucide-react-native/icons/<name>.',
  allowTypeImports: true,
};

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['build', 'test-results', '!.eslintrc.js'],
  settings: {
    'import/ignore': ['node_modules'],
    'import/resolver': { node: { extensions: ['.js', '.ts', '.tsx'] } },
    'import/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
  },
  rules: {
    'no-void': ['error', { allowAsStatement: true }],
    'import/no-duplicates': 'error',
  },
  overrides: [
    {
      files: ['*.mjs'],
      parserOptions: { ecmaVersion: 'latest', sourceType: 'module' },
    },
    {
      files: ['*.ts', '*.tsx'],
      rules: {
        '@typescript-eslint/consistent-type-imports': 'error',
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    {
      files: ['src/**/*.{ts,tsx}', 'App.tsx'],
      rules: {
        'no-console': 'error',
        'no-restricted-globals': [
          'error',
          ...['URL', 'URLSearchParams'].map(name => ({
            name,
            message:
              "React Native's implementation misparses URLs: import it from whatwg-url-minimum.",
          })),
          { name: 'fetch', message: 'Use the API client.' },
        ],
        '@typescript-eslint/no-non-null-assertion': 'error',
        'import/no-cycle': ['error', { ignoreExternal: true }],
        'import/no-restricted-paths': ['error', { zones: layerZones }],
      },
    },
    {
      files: ['src/**/*.{ts,tsx}', 'App.tsx'],
      excludedFiles: ['src/services/phone/**'],
      rules: {
        '@typescript-eslint/no-restricted-imports': [
          'error',
          {
            paths: [...phoneOnlyPackages, iconIndex],
            patterns: [
              {
                group: ['**/phone', '**/phone/*'],
                message: 'Only entry points import services/phone.',
              },
            ],
          },
        ],
      },
    },
    {
      // Playwright's `use` fixture callback is not a React hook.
      files: ['e2e/**'],
      rules: { 'react-hooks/rules-of-hooks': 'off' },
    },
  ],
};
