import { test as baseTest, expect } from '@playwright/test';
import { getLocalUrl } from '../../../dev/stack/addresses';
import { getPorts } from '../../support/stack';
import { trackFirestoreListeners } from './firestoreListeners';

/** Points `page` at the app, and fails a test during which the page threw. */
export const test = baseTest.extend({
  baseURL: ({}, provide) => provide(getLocalUrl(getPorts().app)),
  page: async ({ page }, provide) => {
    const pageErrors = [];
    page.on('pageerror', error => pageErrors.push(error.stack || error.message));
    const closeContext = trackFirestoreListeners(page.context());
    await provide(page);
    await closeContext();
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
