import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './server/openapi.json',
  output: 'lib/api/generated',
  plugins: [
    { name: '@hey-api/client-axios', throwOnError: true, baseUrl: false },
    // Tokens are attached by lib/api/authenticated-adapter.ts.
    { name: '@hey-api/sdk', auth: false },
    '@tanstack/react-query',
  ],
});
