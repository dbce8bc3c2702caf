import { expect, test } from 'vitest';
import { foldText } from '../src';

test.each([
  ['Cà phê', 'ca phe'],
  ['  ĐẬU   TƯƠNG ', 'dau tuong'],
  ['hoà', 'hoa'],
  ['hòa'.normalize('NFD'), 'hoa'],
])('folds "%s" to "%s"', (text, expected) => {
  expect(foldText(text)).toBe(expected);
});
