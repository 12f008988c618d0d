import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('.', import.meta.url)) } },
  test: {
    // The phone's tests run under jest's iOS and Android presets.
    include: ['tests/**/*.test.ts'],
    exclude: ['tests/phone/**'],
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
