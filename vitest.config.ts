import { defineConfig } from 'vitest/config';

const emulatorTimeouts = {
  testTimeout: 120_000,
  hookTimeout: 120_000,
  expect: { poll: { timeout: 30_000 } },
};

export default defineConfig({
  cacheDir: '.cache/vitest',
  test: {
    maxWorkers: 2,
    projects: [
      {
        test: {
          name: 'unit',
          include: [
            '{core,backend,backoffice,dev}/test/**/*.test.ts',
            'test/exchange/**/*.test.ts',
          ],
          setupFiles: ['test/support/seedProperties.ts'],
          testTimeout: 60_000,
        },
      },
      {
        test: {
          name: 'server',
          include: ['test/{server,rules}/**/*.test.ts'],
          globalSetup: ['test/server/globalSetup.ts'],
          // Loading the backend once per file would take a third of the run.
          isolate: false,
          restoreMocks: true,
          ...emulatorTimeouts,
        },
      },
      {
        test: {
          name: 'races',
          include: ['test/races/**/*.test.ts'],
          globalSetup: ['test/races/globalSetup.ts'],
          ...emulatorTimeouts,
        },
      },
      {
        test: {
          name: 'fix',
          include: ['test/fix/**/*.test.ts'],
          globalSetup: ['test/fix/globalSetup.ts'],
          ...emulatorTimeouts,
        },
      },
    ],
  },
});
