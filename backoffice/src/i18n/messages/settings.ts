export const en = {
  settings: { description: 'These apply to every client as soon as they are saved.' },
  rates: {
    title: 'Exchange rates',
    description:
      'A new rate recalculates the tick value and margins of every listed contract in that currency.',
    emptyTitle: 'No exchange rates yet',
    emptyHint: 'Add the rate of each currency before you import its contracts.',
    add: 'Add a currency',
    update: 'Update',
    updateTitle: 'Update the {{currency}} rate',
    vndPerUnit: 'Đồng per unit',
    date: 'Effective date',
    confirmChange: 'I confirm a change of {{change}}',
  },
  thresholds: {
    title: 'Margin thresholds',
    description: 'Equity as a share of maintenance margin.',
    editHint:
      'An account that is below the new liquidation level has positions closed within seconds.',
    warningPct: 'Margin call below',
    liquidationPct: 'Liquidation below',
  },
  designatedBank: {
    title: 'Designated bank',
    description: 'The account that holds clients’ margin.',
    editHint: 'Clients send their deposits to this account. Check every digit.',
    missing: 'Clients cannot deposit until this account is saved.',
    waitHours: 'Wait for a new bank link (hours)',
    waitHint: 'How long a bank account added after registration waits before its first withdrawal.',
  },
};

export const vi: typeof en = {
  settings: { description: 'Áp dụng cho mọi khách hàng ngay khi lưu.' },
  rates: {
    title: 'Tỷ giá quy đổi',
    description:
      'Tỷ giá mới sẽ tính lại giá trị bước giá và mức ký quỹ của mọi hợp đồng đang niêm yết bằng tiền tệ đó.',
    emptyTitle: 'Chưa có tỷ giá',
    emptyHint: 'Hãy thêm tỷ giá của từng tiền tệ trước khi nhập hợp đồng.',
    add: 'Thêm tiền tệ',
    update: 'Cập nhật',
    updateTitle: 'Cập nhật tỷ giá {{currency}}',
    vndPerUnit: 'Số đồng mỗi đơn vị',
    date: 'Ngày áp dụng',
    confirmChange: 'Tôi xác nhận mức thay đổi {{change}}',
  },
  thresholds: {
    title: 'Ngưỡng ký quỹ',
    description: 'Tài sản ròng so với ký quỹ duy trì.',
    editHint: 'Tài khoản dưới ngưỡng tất toán mới sẽ bị đóng vị thế chỉ sau vài giây.',
    warningPct: 'Gọi ký quỹ khi dưới',
    liquidationPct: 'Tất toán bắt buộc khi dưới',
  },
  designatedBank: {
    title: 'Ngân hàng chỉ định',
    description: 'Tài khoản giữ tiền ký quỹ của khách hàng.',
    editHint: 'Khách hàng sẽ nộp tiền vào tài khoản này. Hãy kiểm tra từng chữ số.',
    missing: 'Khách hàng chưa thể nộp tiền cho đến khi bạn lưu tài khoản này.',
    waitHours: 'Thời gian chờ của liên kết mới (giờ)',
    waitHint:
      'Tài khoản ngân hàng thêm sau khi đăng ký phải chờ hết thời gian này mới nhận được tiền rút.',
  },
};
