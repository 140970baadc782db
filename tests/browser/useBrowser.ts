import { execSync } from 'node:child_process';
import { chromium } from 'playwright-core';
import { afterAll, beforeAll, expect, onTestFinished } from 'vitest';

/** Gives a test file Chromium, and returns a function that opens a page in it. */
export function useBrowser() {
  let browser;
  beforeAll(async () => {
    browser = await chromium.launch({
      executablePath:
        process.env.CHROMIUM ||
        execSync('command -v chromium').toString().trim(),
    });
  });
  afterAll(() => browser?.close());

  return async (url, viewport) => {
    const page = await browser.newPage({
      viewport,
      timezoneId: 'America/Chicago',
    });
    page.on('pageerror', error => expect.soft(error).toBeUndefined());
    onTestFinished(() => page.close());
    await page.goto(url, { timeout: 120_000 });
    return page;
  };
}
