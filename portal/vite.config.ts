import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/portal/',
  plugins: [react()],
  // The Content-Security-Policy allows no data: fonts.
  build: { assetsInlineLimit: 0, chunkSizeWarningLimit: 1000 },
  server: {
    strictPort: true,
    // The portal and the API share one origin, as they do in production.
    proxy: {
      '^/(?!portal/)': { target: process.env.API_URL ?? 'http://127.0.0.1:8000', ws: true },
    },
  },
});
