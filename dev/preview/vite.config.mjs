import { fileURLToPath } from 'node:url';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { API_PORT, LOOPBACK_ADDRESS, PREVIEW_PORT } from './addresses.mjs';

const BASE_PATH = '/preview/';
// React Native libraries ship browser code as .web.js, and JSX in .js files.
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.jsx', '.json'];
const MODULE_TYPES = { '.js': 'jsx' };

/** Screens and API routes share paths such as /cards: a top-level navigation gets the app. */
const getAppPagePath = request =>
  request.url === '/' || request.headers['sec-fetch-dest'] === 'document'
    ? `${BASE_PATH}index.html`
    : undefined;

const serverOptions = {
  host: LOOPBACK_ADDRESS,
  port: PREVIEW_PORT,
  strictPort: true,
  proxy: {
    [`^(?!${BASE_PATH})`]: {
      target: `http://${LOOPBACK_ADDRESS}:${API_PORT}`,
      bypass: getAppPagePath,
    },
  },
};

export default defineConfig(({ mode }) => ({
  root: fileURLToPath(new URL('.', import.meta.url)),
  base: BASE_PATH,
  publicDir: '../../assets/bundled',
  clearScreen: false,
  plugins: [react()],
  define: { global: 'globalThis', __DEV__: mode === 'development' },
  resolve: {
    alias: { 'react-native': 'react-native-web' },
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    rolldownOptions: {
      moduleTypes: MODULE_TYPES,
      resolve: { extensions: EXTENSIONS },
    },
  },
  build: { rolldownOptions: { moduleTypes: MODULE_TYPES } },
  server: serverOptions,
  preview: serverOptions,
}));
