import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { formatStatementCsv } from '../src/statements/statementCsv';

const DEPOSIT_LINE = {
  kind: 'Deposit',
  amountVnd: 5_000_000,
  balanceVnd: 6_000_000,
  createdAt: Date.parse('2027-01-04T17:30:05Z'),
  fill: null,
  transfer: { kind: 'Deposit', bankReference: '000123' },
};

function buildFeeLine(fillOverrides = {}) {
  const contract = { symbol: 'KCEH27', name: 'Arabica', nameVi: 'Cà phê Arabica', tickSize: 0.05 };
  const fill = { orderId: 'a1', executionId: '1E5', side: 'Buy', qty: 2, price: 3747 };
  return {
    ...DEPOSIT_LINE,
    kind: 'Fee',
    amountVnd: -700_000,
    balanceVnd: 5_300_000,
    fill: { ...contract, ...fill, ...fillOverrides },
    transfer: null,
  };
}

function formatLines(lines, options = { locale: 'en', delimiter: ',' }) {
  const period = { from: '2027-01-01', to: '2027-01-31' };
  const summary = { openingBalanceVnd: 1_000_000, closingBalanceVnd: 5_300_000 };
  return formatStatementCsv({ period, summary, lines }, options);
}

function readLineCells(line) {
  return Papa.parse(formatLines([line]), { header: true }).data[1];
}

test('a Vietnamese file has a byte order mark, semicolons, decimal commas and Vietnam time', () => {
  const csv = formatLines([DEPOSIT_LINE, buildFeeLine()], { locale: 'vi', delimiter: ';' });

  expect(csv.split('\r\n')).toEqual([
    '\ufeffThời gian (Việt Nam);Loại;Hợp đồng;Chiều;Số lot;Giá khớp;Số tiền (VND);Số dư (VND);Tham chiếu',
    '2027-01-01;Số dư đầu kỳ;;;;;;1000000;',
    '2027-01-05 00:30:05;Nộp tiền;;;;;5000000;6000000;Mã giao dịch ngân hàng 000123',
    '2027-01-05 00:30:05;Phí giao dịch;Cà phê Arabica (KCEH27);Mua;2;187,35;-700000;5300000;Lệnh a1, mã khớp 1E5',
    '2027-01-31;Số dư cuối kỳ;;;;;;5300000;',
  ]);
});

test.each(['=1+1', '+1', '-1+1', '@SUM(A1)', '\t=1', '=1\n+1'])(
  'a contract named %j is not a formula',
  name => {
    expect(readLineCells(buildFeeLine({ name })).Contract).toBe(`'${name} (KCEH27)`);
  },
);

test('a bank reference with quotes and separators stays in its cell', () => {
  const transfer = { kind: 'Deposit', bankReference: '1",=2' };

  expect(readLineCells({ ...DEPOSIT_LINE, transfer }).Reference).toBe('Bank reference 1",=2');
});

test('negative prices and amounts stay numbers', () => {
  expect(readLineCells(buildFeeLine({ price: -753 }))).toMatchObject({
    Price: '-37.65',
    'Amount (VND)': '-700000',
  });
});
