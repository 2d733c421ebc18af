import { fileURLToPath } from 'node:url';
import react from '@vitejs/plugin-react';
import tailwindcss from 'tailwindcss';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/company',
  plugins: [react()],
  resolve: { tsconfigPaths: true },
  css: { postcss: { plugins: [tailwindcss(fileURLToPath(new URL('tailwind.config.ts', import.meta.url)))] } },
  build: {
    // An inlined font would need `data:` in the Content Security Policy.
    assetsInlineLimit: 0,
    // React's chunk stays cached across releases.
    rolldownOptions: {
      output: { codeSplitting: { groups: [{ name: 'react', test: /node_modules[\\/]react-dom/ }] } },
    },
  },
});
