import type { Page } from '@playwright/test';
import { getPorts } from '../../support/stack';

/** Waits until the app has saved the stream `key` on the device, with `text` in it. */
export async function waitForSavedSnapshot(page: Page, key: string, text = '') {
  await page.waitForFunction(
    expected =>
      Object.entries(localStorage).some(
        ([storageKey, json]) =>
          storageKey.endsWith(`:${expected.key}`) && json.includes(expected.text),
      ),
    { key, text },
  );
}

/** Leaves every later request to Firebase unanswered. The app's own files still load. */
export async function holdServerRequests(page: Page) {
  await page.route(
    url => Number(url.port) !== getPorts().app,
    () => {},
  );
}
