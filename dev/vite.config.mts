import react from '@vitejs/plugin-react';
import {defineConfig} from 'vite';

// The `.web` extensions select the libraries' own browser builds. The app has no such file.
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.mjs',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

export default defineConfig({
  root: import.meta.dirname,
  plugins: [react()],
  define: {
    __DEV__: String(process.env.NODE_ENV !== 'production'),
    global: 'globalThis',
  },
  resolve: {
    alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
    extensions,
  },
  optimizeDeps: {entries: ['*.html'], rolldownOptions: {resolve: {extensions}}},
  build: {
    rolldownOptions: {
      input: ['index.html', 'app.html'].map(
        name => `${import.meta.dirname}/${name}`,
      ),
    },
    minify: false,
    reportCompressedSize: false,
  },
  // Passkeys need a host name, and the dev server expects this origin.
  server: {host: 'localhost', port: 5173, strictPort: true},
  clearScreen: false,
});
