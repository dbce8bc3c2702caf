import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createMemoCode, findMemoCodes } from '../src';

function createCodeFromIndexes(indexes) {
  const remaining = [...indexes];
  return createMemoCode(length => remaining.shift() % length);
}

const memoCodes = fc.array(fc.nat(), { minLength: 7, maxLength: 7 }).map(createCodeFromIndexes);
const CODE = createCodeFromIndexes([5, 17, 1, 22, 28, 7, 19]);
const OTHER_CODE = createCodeFromIndexes([1, 2, 3, 4, 5, 6, 7]);

test.each([
  CODE,
  `MBVCB.1234567890.123456.${CODE}.CT tu 0011000000001 NGUYEN VAN A toi 20000001 CONG TY ABC tai ACB GD 123456-010727 22:32:01`,
  `${CODE} FT27007000000001 Ma giao dich Trace123456 Trace 123456`,
  `IBFT ${CODE} Ma giao dich Trace123456 Trace 123456`,
  `100000000001-${CODE}-CHUYEN TIEN-OQCH0000AbCd-MOMO100000000001MOMO`,
  `nộp tiền ${CODE.toLowerCase()}`,
  `${CODE.slice(0, 4)} ${CODE.slice(4)}`,
  `${CODE.slice(0, 2)}-${CODE.slice(2, 6)}.${CODE.slice(6)}`,
  `${CODE.slice(0, 7)}\r\n${CODE.slice(7)}`,
  `VPS${CODE}FT27007`,
  `${CODE} ${CODE}`,
])('finds the code in %j', memo => {
  expect(findMemoCodes(memo)).toEqual([CODE]);
});

test.each([
  '',
  'NGUYEN VAN A Chuyen tien Ma giao dich Trace123456 Trace 123456',
  CODE.slice(0, -1),
])('finds no code in %j', memo => {
  expect(findMemoCodes(memo)).toEqual([]);
});

test('finds both of two different codes', () => {
  expect(findMemoCodes(`${CODE}${OTHER_CODE}`)).toEqual([CODE, OTHER_CODE]);
});

test('a code has ten characters, none of which is easily misread', () => {
  fc.assert(
    fc.property(memoCodes, code => {
      expect(code).toMatch(/^PS[^01OIS]{8}$/);
    }),
  );
});

test('a code with one wrong character is not found', () => {
  const characters = fc.constantFrom(...'0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ');
  fc.assert(
    fc.property(memoCodes, fc.nat(9), characters, (code, index, character) => {
      fc.pre(code[index] !== character);
      expect(findMemoCodes(code.slice(0, index) + character + code.slice(index + 1))).toEqual([]);
    }),
    { numRuns: 1000 },
  );
});

test('a code with two neighbours transposed is not found', () => {
  fc.assert(
    fc.property(memoCodes, fc.nat(8), (code, index) => {
      fc.pre(code[index] !== code[index + 1]);
      const transposed =
        code.slice(0, index) + code[index + 1] + code[index] + code.slice(index + 2);
      expect(findMemoCodes(transposed)).toEqual([]);
    }),
    { numRuns: 1000 },
  );
});
