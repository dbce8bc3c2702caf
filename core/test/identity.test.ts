import { describe, expect, test } from 'vitest';
import {
  bankAccountSchema,
  BANKS,
  CONSENT_VERSION,
  formatPhone,
  isGuessablePin,
  isSameName,
  normalizePhone,
  parseIdDetails,
  profileSchema,
  searchBanks,
} from '../src';

describe('phone numbers', () => {
  test.each([
    '0912345678',
    '912345678',
    '84912345678',
    '+84 0912 345 678',
    '0084912345678',
    '0912.345.678',
    '(+84) 91 234 5678',
    ' 091-234-5678 ',
    '\u202a+84 91 234 56 78\u202c',
  ])('%s is +84912345678', text => {
    expect(normalizePhone(text)).toBe('+84912345678');
  });

  test('a national number that starts with 84 is not read as a country code', () => {
    expect(normalizePhone('845123456')).toBe('+84845123456');
  });

  test.each([
    '',
    '091234567',
    '09123456789',
    '01681234567',
    '02438251234',
    '+12025550123',
    '0912345678x',
  ])('"%s" is not a Vietnamese mobile number', text => {
    expect(normalizePhone(text)).toBeNull();
  });

  test('a number is displayed in national format', () => {
    expect(formatPhone('+84912345678')).toBe('0912 345 678');
  });
});

describe('ID details', () => {
  const now = Date.parse('2027-03-05T00:00:00+07:00');

  test.each([
    '05/03/1990',
    '5/3/1990',
    '05-03-1990',
    '05.03.1990',
    '05031990',
    '1990-03-05',
    ' 5 3 1990 ',
  ])('the birth date "%s" is 5 March 1990', birthDate => {
    expect(parseIdDetails({ idNumber: '001 090 123 456', birthDate }, now)).toEqual({
      details: { idNumber: '001090123456', birthDate: '1990-03-05' },
    });
  });

  test.each([
    ['123456789', '05/03/1990', 'InvalidIdNumber'],
    ['00109012345A', '05/03/1990', 'InvalidIdNumber'],
    ['001090123456', '30/02/1990', 'InvalidBirthDate'],
    ['001090123456', '05/03/90', 'InvalidBirthDate'],
    ['001090123456', '05/03/2090', 'InvalidBirthDate'],
    ['001090123456', '05/03/1991', 'BirthYearMismatch'],
    ['001209123456', '06/03/2009', 'Underage'],
  ])('%s born on %s is %s', (idNumber, birthDate, problem) => {
    expect(parseIdDetails({ idNumber, birthDate }, now)).toEqual({ problem });
  });

  test('an applicant is 18 from midnight in Vietnam on the birthday', () => {
    const input = { idNumber: '001209123456', birthDate: '05/03/2009' };

    expect(parseIdDetails(input, now - 1)).toEqual({ problem: 'Underage' });
    expect(parseIdDetails(input, now)).toHaveProperty('details');
  });
});

describe('profile', () => {
  const profile = {
    fullName: 'Nguyễn Văn An',
    email: 'an@example.com',
    acceptsDataUse: true,
    acceptsRisk: true,
    consentVersion: CONSENT_VERSION,
  };

  test('spacing, combining accents and the case of the email are normalized', () => {
    const typed = { fullName: ' Nguyễn  Văn An '.normalize('NFD'), email: ' An@Example.com ' };

    expect(profileSchema.parse({ ...profile, ...typed })).toEqual(profile);
  });

  test.each(['Đỗ Thị Ưng', 'H’Hen Niê', 'NGUYEN VAN AN'])('%s is a full name', fullName => {
    expect(profileSchema.parse({ ...profile, fullName }).fullName).toBe(fullName);
  });

  test.each([
    [{ fullName: 'An' }, 'InvalidFullName'],
    [{ fullName: '- -' }, 'InvalidFullName'],
    [{ fullName: '<b>An</b> Le' }, 'InvalidFullName'],
    [{ email: 'an@' }, 'InvalidEmail'],
    [{ acceptsDataUse: false }, 'ConsentRequired'],
    [{ acceptsRisk: false }, 'ConsentRequired'],
  ])('%o is refused as %s', (changes, message) => {
    expect(profileSchema.safeParse({ ...profile, ...changes }).error?.issues).toMatchObject([
      { message },
    ]);
  });
});

describe('banks', () => {
  test('each BIN is listed once', () => {
    expect(new Set(BANKS.map(bank => bank.code)).size).toBe(BANKS.length);
  });

  test.each(['vcb', 'Viet Com', 'ngoai thuong', 'NGOẠI THƯƠNG'])(
    '"%s" finds Vietcombank',
    query => {
      expect(searchBanks(query)[0].code).toBe('970436');
    },
  );

  test('an account number keeps its leading zeros and letters', () => {
    const typed = {
      bankCode: '970436',
      accountNumber: '0011-00 ab.123',
      holderName: 'Đỗ  Thị Ưng',
    };

    expect(bankAccountSchema.parse(typed)).toEqual({
      bankCode: '970436',
      accountNumber: '001100AB123',
      holderName: 'DO THI UNG',
    });
  });

  test.each([
    ['NGUYEN  VAN AN', true],
    ['NGUYEN VAN ANH', false],
  ])('the holder %s is Nguyễn Văn An: %s', (holderName, expected) => {
    expect(isSameName(holderName, 'Nguyễn Văn An')).toBe(expected);
  });
});

test.each([
  ['000000', true],
  ['123456', true],
  ['987654', true],
  ['258013', false],
])('the PIN %s is guessable: %s', (pin, expected) => {
  expect(isGuessablePin(pin)).toBe(expected);
});
