export const en = {
  showAmounts: 'Show amounts',
  hideAmounts: 'Hide amounts',
  funds: 'Balance and margin',
  balance: 'Balance',
  unrealisedPnl: 'Unrealised P/L',
  usedMargin: 'Used margin',
  maintenanceMargin: 'Maintenance margin',
  split: { used: 'In use', free: 'Free' },
  debt: {
    label: 'Balance (debt)',
    title: 'You owe {{amount}}',
    message: 'Losses and fees were larger than your balance.',
    action: 'Repay',
  },
  actions: {
    Deposit: 'Deposit',
    Withdraw: 'Withdraw',
    Transfers: 'Transfers',
    Statement: 'Statement',
  },
  tools: 'Tools',
  settings: 'Settings',
  routes: {
    MarginCalculator: 'Margin calculator',
    PriceAlerts: 'Price alerts',
    BankLinks: 'Bank accounts',
    Security: 'Security',
    NotificationSettings: 'Notifications',
  },
  language: 'Language',
  signOut: {
    action: 'Sign out',
    title: 'Sign out of this phone?',
    message:
      'Your positions stay open and your orders keep working. You will need an SMS code to sign in again.',
  },
};

export const vi: typeof en = {
  showAmounts: 'Hiện số tiền',
  hideAmounts: 'Ẩn số tiền',
  funds: 'Số dư và ký quỹ',
  balance: 'Số dư',
  unrealisedPnl: 'Lãi/lỗ tạm tính',
  usedMargin: 'Ký quỹ đang dùng',
  maintenanceMargin: 'Ký quỹ duy trì',
  split: { used: 'Đang dùng', free: 'Khả dụng' },
  debt: {
    label: 'Số dư (đang nợ)',
    title: 'Bạn đang nợ {{amount}}',
    message: 'Khoản lỗ và phí đã vượt quá số dư của bạn.',
    action: 'Nộp bù',
  },
  actions: {
    Deposit: 'Nộp tiền',
    Withdraw: 'Rút tiền',
    Transfers: 'Lịch sử',
    Statement: 'Sao kê',
  },
  tools: 'Công cụ',
  settings: 'Cài đặt',
  routes: {
    MarginCalculator: 'Tính ký quỹ',
    PriceAlerts: 'Cảnh báo giá',
    BankLinks: 'Tài khoản ngân hàng',
    Security: 'Bảo mật',
    NotificationSettings: 'Thông báo',
  },
  language: 'Ngôn ngữ',
  signOut: {
    action: 'Đăng xuất',
    title: 'Đăng xuất khỏi điện thoại này?',
    message:
      'Vị thế vẫn mở và các lệnh chờ vẫn có hiệu lực. Bạn sẽ cần mã SMS để đăng nhập lại.',
  },
};
