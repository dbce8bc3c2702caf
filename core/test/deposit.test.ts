import { QRPay } from 'vietnam-qr-pay';
import { expect, test } from 'vitest';
import { buildDepositQrText, findDepositReviewReason } from '../src';

const DEPOSIT_INFO = {
  bankCode: '970403',
  accountNumber: '0011012345678',
  holderName: 'CONG TY ABC',
  memoCode: 'PS7K3QX9MP',
};

// The beneficiary field of NAPAS's example, which has the same bank and account.
const BENEFICIARY_FIELD = '38570010A00000072701270006970403011300110123456780208QRIBFTTA';

test.each([
  [180_000, `000201010212${BENEFICIARY_FIELD}530370454061800005802VN62140810PS7K3QX9MP6304`],
  [null, `000201010211${BENEFICIARY_FIELD}53037045802VN62140810PS7K3QX9MP6304`],
])('the VietQR for the amount %s has the fields of the standard', (amountVnd, expectedFields) => {
  const text = buildDepositQrText(DEPOSIT_INFO, amountVnd);

  expect(text.slice(0, -4)).toBe(expectedFields);
  expect(new QRPay(text).isValid).toBe(true);
});

test.each([
  ['DANG VAN AN', 'Active', false, null],
  [' dang  văn an', 'Active', false, null],
  ['DANG VAN ANH', 'Active', false, 'SenderMismatch'],
  ['AN DANG VAN', 'Active', false, 'SenderMismatch'],
  [null, 'Active', false, 'UnknownSender'],
  ['DANG VAN AN', 'Pending', false, 'InactiveClient'],
  ['DANG VAN AN', 'Active', true, 'InactiveClient'],
])(
  'a deposit from %j to a client who is %s (closed: %s) has the review reason %s',
  (senderName, kycState, isClosed, expected) => {
    const user = { fullName: 'Đặng Văn An', kycState };

    expect(findDepositReviewReason(senderName, user, { isClosed })).toBe(expected);
  },
);
