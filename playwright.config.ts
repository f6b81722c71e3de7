import { defineConfig } from '@playwright/test';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/globalSetup.ts',
  fullyParallel: true,
  workers: 2,
  forbidOnly: true,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  projects: [
    { name: 'app', testIgnore: 'release/**' },
    { name: 'build', testMatch: 'release/build.setup.ts' },
    { name: 'release', testMatch: 'release/*.spec.ts', dependencies: ['build'] },
  ],
});
