import { LOCALES } from '@phusa/core';
import { runTour } from './everyScreen/runTour';
import { listScreenNames, listSheetModules } from './everyScreen/sourceInventory';
import { TOURS } from './everyScreen/tours';
import { expect, test } from './support/fixtures';

const STOPS = TOURS.flatMap(tour => tour.stops);

function listVisitedNames(kind) {
  return [...new Set(STOPS.flatMap(stop => stop[kind] ?? []))].sort();
}

test('every screen: the tours visit each route and screen in the source', () => {
  expect(listVisitedNames('screen')).toEqual(listScreenNames());
});

test('every screen: the tours open each sheet in the source', () => {
  expect(listVisitedNames('sheet')).toEqual(listSheetModules());
});

for (const locale of LOCALES) {
  test.describe(() => {
    test.use({ locale });

    for (const tour of TOURS) {
      test(`every screen: ${tour.name} (${locale}) fit, are translated and are accessible`, async ({
        page,
      }) => {
        await runTour(page, tour, locale);
      });
    }
  });
}
