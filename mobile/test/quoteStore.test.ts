import { encodeBoardRows } from '@phusa/core';
import { buildQuote } from '../../core/test/builders';
import { createQuoteStore } from '../src/store/quoteStore';

function buildBoard(lastBySymbol) {
  const quotes = Object.entries(lastBySymbol).map(([symbol, last]) => buildQuote({ symbol, last }));
  return { counter: 1, ts: 0, rows: encodeBoardRows(quotes) };
}

function createFilledStore() {
  const store = createQuoteStore();
  store.applyBoard(buildBoard({ CORN: 100, WHEAT: 200 }));
  return store;
}

test('a new reader gets the current quote at once', () => {
  expect(createFilledStore().observeQuote('WHEAT').getValue().last).toBe(200);
});

test('a reader that precedes the first board gets its quote', () => {
  const store = createQuoteStore();
  const corn = store.observeQuote('CORN');
  store.applyBoard(buildBoard({ CORN: 100 }));
  expect(corn.getValue().last).toBe(100);
});

test('only the readers of a changed quote are notified', () => {
  const store = createFilledStore();
  const notifiedSymbols = [];
  for (const symbol of ['CORN', 'WHEAT']) {
    store.observeQuote(symbol).subscribe(() => notifiedSymbols.push(symbol));
  }
  store.applyBoard(buildBoard({ CORN: 101, WHEAT: 200 }));
  expect(notifiedSymbols).toEqual(['CORN']);
});

test('a notified reader sees the whole new board', () => {
  const store = createFilledStore();
  const readWheat = jest.fn(() => store.quotes.get('WHEAT').last);
  store.observeQuote('CORN').subscribe(readWheat);
  store.applyBoard(buildBoard({ CORN: 101, WHEAT: 201 }));
  expect(readWheat).toHaveReturnedWith(201);
});

test('a contract that leaves the board loses its quote', () => {
  const store = createFilledStore();
  const wheat = store.observeQuote('WHEAT');
  store.applyBoard(buildBoard({ CORN: 100 }));
  expect(wheat.getValue()).toBeUndefined();
  expect([...store.quotes.keys()]).toEqual(['CORN']);
});
