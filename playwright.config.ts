import { existsSync } from 'node:fs';
import path from 'node:path';
import { env } from 'node:process';

import { defineConfig, type Project } from '@playwright/test';

import type { VariantMetadata } from '@/tests/e2e/support/variant-metadata';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const { PATH = '', CHROMIUM_PATH }: Record<string, string | undefined> = env;
  const directories = PATH.split(path.delimiter);
  const candidates = CHROMIUM_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  const executablePath = CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
  if (!executablePath) {
    throw new Error(`Set CHROMIUM_PATH, or add one of these to PATH: ${CHROMIUM_NAMES.join(', ')}`);
  }
  return executablePath;
}

function createScreenshotProject(
  name: string,
  use: Project['use'],
  metadata: VariantMetadata = {},
): Project {
  return {
    name,
    metadata,
    testDir: 'tests/screenshots',
    use: { deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' }, ...use },
  };
}

export default defineConfig({
  testMatch: '*.spec.ts',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] },
  },
  projects: [
    { name: 'e2e', testDir: 'tests/e2e' },
    {
      name: 'bench',
      testDir: 'dev/benchmarks',
      workers: 1,
      fullyParallel: false,
      timeout: 600_000,
    },
    createScreenshotProject('light', { colorScheme: 'light' }),
    createScreenshotProject('dark', { colorScheme: 'dark' }),
    createScreenshotProject('narrow', { viewport: { width: 320, height: 640 } }),
    createScreenshotProject('large-text', {}, { fontScale: 1.5 }),
    createScreenshotProject('zh-TW', {}, { captureLocale: 'zh-TW' }),
  ],
});
