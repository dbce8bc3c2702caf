export const en = {
  title: 'Price alerts',
  chooseContract: 'Choose a contract',
  price: 'Alert price',
  create: 'Set alert',
  explanation: 'An alert fires once and goes to your inbox, even while the app is closed.',
  listTitle: 'Your alerts',
  currentPrice: 'now {{price}}',
  directions: { Above: 'Rises to {{price}}', Below: 'Falls to {{price}}' },
  delete: 'Delete alert: {{symbol}} at {{price}}',
  empty: {
    title: 'No price alerts',
    hint: 'Set a price above, and we will tell you when the market reaches it.',
  },
};

export const vi: typeof en = {
  title: 'Cảnh báo giá',
  chooseContract: 'Chọn hợp đồng',
  price: 'Giá cảnh báo',
  create: 'Đặt cảnh báo',
  explanation: 'Mỗi cảnh báo chỉ báo một lần và được lưu vào hộp thư, kể cả khi bạn tắt ứng dụng.',
  listTitle: 'Cảnh báo của bạn',
  currentPrice: 'hiện {{price}}',
  directions: { Above: 'Tăng lên {{price}}', Below: 'Giảm xuống {{price}}' },
  delete: 'Xóa cảnh báo: {{symbol}} giá {{price}}',
  empty: {
    title: 'Chưa có cảnh báo giá',
    hint: 'Hãy đặt một mức giá ở trên, chúng tôi sẽ báo khi thị trường chạm tới.',
  },
};
