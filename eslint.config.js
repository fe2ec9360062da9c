import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const DEV_CODE = {
  regex: '^(\\.\\./)+(dev|test)/|^@quipstash/(dev|test)',
  message: 'Only dev/ and test/ may import from dev/ or test/.',
};
const BACKEND_CODE = {
  regex: '^(\\.\\./)+backend/|^@quipstash/backend',
  message: 'Share code with the backend through core.',
};
const FRONTEND_CODE = {
  regex: '^(\\.\\./)+frontend/|^@quipstash/frontend|^@/',
  message: 'Share code with the app through core.',
};
const ADAPTERS = {
  regex: '/adapters/',
  message: 'src/ uses interfaces; an entry point hands in the adapters.',
};
const FEATURE_INTERNALS = {
  regex: '^@/features/[^/]+/',
  message: 'Import another feature through its index.ts.',
};

const forbidLayers = (...layers) => ({
  regex: `^(@|\\.\\.)(/\\.\\.)*/(${layers.join('|')})(/|$)`,
  message: 'Imports run one way between layers.',
});
const restrictImports = (files, patterns) => ({
  files,
  ignores: ['**/*.test.ts'],
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

const FRONTEND_PATTERNS = [DEV_CODE, BACKEND_CODE, ADAPTERS, FEATURE_INTERNALS, forbidLayers('app')];
const BACKEND_PATTERNS = [DEV_CODE, FRONTEND_CODE, ADAPTERS];

export default defineConfig(
  globalIgnores([
    '**/{dist,.cache,.data,.expo,.output,.wxt,.build}/',
    'frontend/{android,ios}/',
    'test/results/',
  ]),
  expoConfig,
  {
    rules: {
      // TypeScript and the bundlers check imports.
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: Object.assign({}, ...typescriptEslint.configs.strict.map((config) => config.rules), {
      '@typescript-eslint/no-invalid-void-type': 'off',
    }),
  },
  { files: ['**/*.cjs'], languageOptions: { globals: { __dirname: 'readonly' } } },

  restrictImports(
    ['core/**'],
    [
      DEV_CODE,
      BACKEND_CODE,
      FRONTEND_CODE,
      { regex: '^(node:|react|expo|firebase)', message: 'core runs everywhere: no React, Node or Firebase.' },
    ],
  ),
  restrictImports(['extension/**'], [DEV_CODE, BACKEND_CODE, FRONTEND_CODE]),
  restrictImports(['frontend/**'], [DEV_CODE, BACKEND_CODE]),
  restrictImports(['frontend/src/**'], FRONTEND_PATTERNS),
  restrictImports(
    ['frontend/src/{services,store}/**'],
    [...FRONTEND_PATTERNS, forbidLayers('features', 'components')],
  ),
  restrictImports(
    ['frontend/src/{components,utils,constants}/**'],
    [...FRONTEND_PATTERNS, forbidLayers('features', 'services', 'store')],
  ),
  restrictImports(['backend/**'], [DEV_CODE, FRONTEND_CODE]),
  restrictImports(['backend/src/**'], BACKEND_PATTERNS),
  restrictImports(['backend/src/services/**'], [...BACKEND_PATTERNS, forbidLayers('routers', 'workers')]),
  restrictImports(
    ['backend/src/models/**'],
    [...BACKEND_PATTERNS, forbidLayers('routers', 'workers', 'services')],
  ),
);
