const en = {
  columns: {
    time: 'Time (Vietnam)',
    kind: 'Type',
    contract: 'Contract',
    side: 'Side',
    qty: 'Lots',
    price: 'Price',
    amountVnd: 'Amount (VND)',
    balanceVnd: 'Balance (VND)',
    reference: 'Reference',
  },
  kinds: {
    Deposit: 'Deposit',
    Withdrawal: 'Withdrawal',
    Refund: 'Withdrawal returned',
    RealisedPnl: 'Realised P/L',
    Fee: 'Trading fee',
  },
  sides: { Buy: 'Buy', Sell: 'Sell' },
  openingBalance: 'Opening balance',
  closingBalance: 'Closing balance',
  order: 'Order',
  execution: 'fill',
  request: 'Request',
  bankReference: 'Bank reference',
};

const vi: typeof en = {
  columns: {
    time: 'Thời gian (Việt Nam)',
    kind: 'Loại',
    contract: 'Hợp đồng',
    side: 'Chiều',
    qty: 'Số lot',
    price: 'Giá khớp',
    amountVnd: 'Số tiền (VND)',
    balanceVnd: 'Số dư (VND)',
    reference: 'Tham chiếu',
  },
  kinds: {
    Deposit: 'Nộp tiền',
    Withdrawal: 'Rút tiền',
    Refund: 'Hoàn tiền rút',
    RealisedPnl: 'Lãi/lỗ đã chốt',
    Fee: 'Phí giao dịch',
  },
  sides: { Buy: 'Mua', Sell: 'Bán' },
  openingBalance: 'Số dư đầu kỳ',
  closingBalance: 'Số dư cuối kỳ',
  order: 'Lệnh',
  execution: 'mã khớp',
  request: 'Yêu cầu',
  bankReference: 'Mã giao dịch ngân hàng',
};

export const CSV_LABELS = { en, vi };

export type CsvLabels = typeof en;
