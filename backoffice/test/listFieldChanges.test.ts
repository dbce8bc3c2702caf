import { expect, test } from 'vitest';
import { listFieldChanges } from '../src/utils/listFieldChanges';

test('lists only the fields that differ, by dotted path', () => {
  const before = { bank: { code: '1', holder: 'A' }, roles: ['admin'], note: null };
  const after = { bank: { holder: 'A', code: '2' }, roles: ['analyst', 'admin'], note: 0 };

  expect(listFieldChanges(before, after)).toEqual([
    { label: 'bank.code', before: '1', after: '2' },
    { label: 'note', before: '', after: '0' },
    { label: 'roles', before: 'admin', after: 'analyst, admin' },
  ]);
});
