import { test as baseTest, expect } from '@playwright/test';
import { getLocalUrl } from '../../../dev/stack/addresses';
import { getPorts } from '../../support/stack';

/** Points `page` at the app, and fails a test during which the page threw. */
export const test = baseTest.extend({
  baseURL: ({}, provide) => provide(getLocalUrl(getPorts().app)),
  page: async ({ page }, provide) => {
    const pageErrors = [];
    page.on('pageerror', error => pageErrors.push(error.stack || error.message));
    await provide(page);
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
