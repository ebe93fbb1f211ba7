import { resolve } from 'node:path';

import { defineConfig, mergeConfig, type Plugin, type UserConfig } from 'vite';

import { assertReleaseInputs } from './scripts/releaseInputs';

const PROJECT_DIRECTORY = import.meta.dirname;

// React Native libraries ship their browser code as `.web.js`, and some ship JSX in `.js` files.
const extensions = ['.web.js', '.web.mjs', '.mjs', '.js', '.ts', '.tsx', '.json'];
const moduleTypes = { '.js': 'jsx' } as const;

/** What the release page and the page in `dev/web` have in common. */
export function createBaseConfig(mode: string): UserConfig {
  const define = {
    global: 'globalThis',
    __DEV__: JSON.stringify(mode === 'development'),
  };
  return {
    publicDir: resolve(PROJECT_DIRECTORY, 'web/public'),
    cacheDir: resolve(PROJECT_DIRECTORY, 'build/vite'),
    envDir: PROJECT_DIRECTORY,
    // The settings of .env.example. Vite puts only these variables in the bundle.
    envPrefix: [
      'FIREBASE_API_KEY',
      'FIREBASE_PROJECT_ID',
      'FIREBASE_APP_ID',
      'STORE_LISTING_URL',
      'FEEDBACK_EMAIL',
      'WEB_APP_URL',
    ],
    define,
    resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
    optimizeDeps: {
      // Loaded on first use, which would otherwise make the dev server reload the page.
      include: ['firebase/firestore', 'pdfjs-dist/legacy/build/pdf.mjs', 'heic-to/csp'],
      rolldownOptions: { resolve: { extensions }, moduleTypes, transform: { define } },
    },
    build: {
      emptyOutDir: true,
      // The content security policy does not allow workers from data URLs.
      assetsInlineLimit: 0,
      // Libraries' `use client` directives matter only to server rendering.
      rolldownOptions: { moduleTypes, checks: { moduleLevelDirective: false } },
    },
  };
}

const releaseInputCheck: Plugin = {
  name: 'release-input-check',
  generateBundle() {
    assertReleaseInputs(this.getModuleIds());
  },
};

export default defineConfig(({ mode }) =>
  mergeConfig(createBaseConfig(mode), {
    root: resolve(PROJECT_DIRECTORY, 'web'),
    build: { outDir: resolve(PROJECT_DIRECTORY, 'dist/web') },
    plugins: [releaseInputCheck],
  }),
);
