import path from 'node:path';
import { defineConfig, type UserConfig } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';

const here = (relative: string): string => path.resolve(import.meta.dirname, relative);

const installable = (): ReturnType<typeof VitePWA> =>
  VitePWA({
    registerType: 'autoUpdate',
    injectRegister: 'script-defer',
    workbox: { clientsClaim: true, skipWaiting: true, globPatterns: ['**/*.{js,css,html,svg}'] },
    manifest: {
      name: 'Vacation Countdown',
      short_name: 'Countdown',
      display: 'standalone',
      background_color: '#000000',
      theme_color: '#000000',
      icons: [{ src: 'icon.svg', sizes: 'any', type: 'image/svg+xml' }],
    },
  });

// Two builds, so that the share page carries none of the app's code.
export default defineConfig(({ mode }): UserConfig => {
  const entry = mode === 'share' ? 'share' : 'app';
  return {
    root: here(`src/${entry}`),
    base: entry === 'app' ? '/app/' : '/s/',
    publicDir: entry === 'app' && here('src/public'),
    plugins: entry === 'app' ? [installable()] : [],
    define: { global: 'globalThis', __DEV__: 'false' },
    resolve: {
      alias: { 'react-native': 'react-native-web', '@countdown/core': here('../core/src') },
      extensions: ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'],
    },
    build: {
      outDir: here(`dist/${entry}`),
      emptyOutDir: true,
      chunkSizeWarningLimit: 2500,
      rolldownOptions: { moduleTypes: { '.js': 'jsx' }, checks: { moduleLevelDirective: false } },
    },
  };
});
