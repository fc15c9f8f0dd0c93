import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './server/openapi.json',
  output: process.env.API_CLIENT_DIRECTORY ?? 'src/api/generated',
  plugins: ['@hey-api/typescript', '@hey-api/sdk', { name: '@hey-api/client-axios', throwOnError: true }],
});
