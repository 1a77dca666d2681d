import { defineConfig } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';
// A relative path, because Vite does not compile packages that its config file imports.
import { PAGES } from '../../packages/domain/src/core/pages.constants.ts';
import { createReactNativePlugins } from './vite.native.ts';

const PAGE_PATTERNS = Object.values(PAGES).map(
  path => new RegExp(`^${path.replace(/:\w+/g, '[^/?]+')}(\\?|$)`),
);

function getChunkFileName({ facadeModuleId }: { facadeModuleId?: string | null }): string {
  const language = /locales\/(\w+)\//.exec(facadeModuleId ?? '')?.[1];
  return language ? `assets/messages-${language}-[hash].js` : 'assets/[name]-[hash].js';
}

export default defineConfig({
  plugins: [
    createReactNativePlugins(),
    // The service worker caches the app's own files, so the page opens without a connection.
    VitePWA({
      registerType: 'autoUpdate',
      injectRegister: 'script-defer',
      workbox: {
        globPatterns: ['**/*.{html,js,css,png,svg}'],
        globIgnores: ['**/messages-*'],
        navigateFallbackAllowlist: PAGE_PATTERNS,
        clientsClaim: true,
        skipWaiting: true,
      },
      manifest: {
        name: 'Placard: NYC Health Grades',
        short_name: 'Placard',
        theme_color: '#FFFFFF',
        icons: [192, 512].map(size => ({
          src: `icon-${size}.png`,
          sizes: `${size}x${size}`,
          type: 'image/png',
        })),
      },
    }),
  ],
  build: {
    chunkSizeWarningLimit: 1700,
    rolldownOptions: { output: { chunkFileNames: getChunkFileName } },
  },
});
