import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

// `npm run dev` sets this. In production, the server that serves the console also serves the API.
const apiProxyUrl = process.env.API_PROXY_URL;

export default defineConfig({
  base: '/console/',
  plugins: [react()],
  server: { strictPort: true, proxy: apiProxyUrl ? { '/api': apiProxyUrl } : undefined },
  build: {
    // The content security policy allows no `data:` URL for a font.
    assetsInlineLimit: 0,
    // MapLibre alone is about 1 MB.
    chunkSizeWarningLimit: 1500,
    reportCompressedSize: false,
    rolldownOptions: {
      // The server caches a file without limit if its name has 16 hexadecimal digits.
      output: {
        hashCharacters: 'hex',
        entryFileNames: 'assets/[name]-[hash:16].js',
        chunkFileNames: 'assets/[name]-[hash:16].js',
        assetFileNames: 'assets/[name]-[hash:16][extname]',
      },
    },
  },
});
