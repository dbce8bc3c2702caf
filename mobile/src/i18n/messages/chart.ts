export const en = {
  changeContract: '{{symbol}}, change contract',
  backToLive: 'Back to the latest candle',
  updatesStopped: 'The chart has stopped updating.',
  empty: {
    title: 'No trades yet',
    hint: 'The first candle appears here as soon as this contract trades.',
  },
  noContracts: {
    title: 'No contracts to chart',
    hint: 'Charts appear here as soon as contracts are listed.',
  },
  plot: {
    summary: 'Price chart from {{from}} to {{to}}. Candles shown: {{candleCount}}',
    showEarlier: 'Show earlier candles',
    showLater: 'Show later candles',
  },
  candle: {
    open: 'Open',
    high: 'High',
    low: 'Low',
    close: 'Close',
    change: 'Change',
    volume: 'Volume',
  },
  indicators: {
    title: 'Indicators',
    hasBollinger: 'Bands that widen when prices swing more',
    hasRsi: 'Above 70 is overbought, below 30 oversold',
    hasMacd: 'The direction and strength of the trend',
  },
  averages: {
    title: 'Moving averages',
    hint: 'MA weighs all candles alike. EMA favours recent ones.',
    period: 'Period, in candles',
    add: 'Add {{kind}}',
    remove: 'Remove {{name}}',
    invalidPeriod: 'Enter a whole number from 1 to {{max}}.',
    duplicate: '{{name}} is already on the chart.',
    limit: 'The chart shows up to {{limit}} averages. Remove one to add another.',
  },
  lines: {
    long: 'Long {{qty}}',
    short: 'Short {{qty}}',
    alert: 'Alert',
  },
  amend: {
    title: 'Amend {{symbol}} order',
    price: { current: 'Current order price', new: 'New price' },
    trigger: { current: 'Current trigger', new: 'New trigger' },
    confirm: 'Confirm change',
  },
};

export const vi: typeof en = {
  changeContract: '{{symbol}}, đổi hợp đồng',
  backToLive: 'Về nến mới nhất',
  updatesStopped: 'Biểu đồ đã ngừng cập nhật.',
  empty: {
    title: 'Chưa có giao dịch',
    hint: 'Nến đầu tiên sẽ hiện ngay khi hợp đồng này có lệnh khớp.',
  },
  noContracts: {
    title: 'Chưa có hợp đồng nào',
    hint: 'Biểu đồ sẽ hiện ngay khi có hợp đồng được niêm yết.',
  },
  plot: {
    summary: 'Biểu đồ giá từ {{from}} đến {{to}}. Số nến hiển thị: {{candleCount}}',
    showEarlier: 'Xem các nến trước',
    showLater: 'Xem các nến sau',
  },
  candle: {
    open: 'Mở cửa',
    high: 'Cao nhất',
    low: 'Thấp nhất',
    close: 'Đóng cửa',
    change: 'Thay đổi',
    volume: 'Khối lượng',
  },
  indicators: {
    title: 'Chỉ báo',
    hasBollinger: 'Dải mở rộng khi giá biến động mạnh',
    hasRsi: 'Trên 70 là quá mua, dưới 30 là quá bán',
    hasMacd: 'Hướng và sức mạnh của xu hướng',
  },
  averages: {
    title: 'Đường trung bình động',
    hint: 'MA tính đều mọi nến. EMA ưu tiên các nến gần nhất.',
    period: 'Chu kỳ (số nến)',
    add: 'Thêm {{kind}}',
    remove: 'Bỏ {{name}}',
    invalidPeriod: 'Nhập số nguyên từ 1 đến {{max}}.',
    duplicate: '{{name}} đã có trên biểu đồ.',
    limit: 'Biểu đồ hiện tối đa {{limit}} đường. Hãy bỏ một đường để thêm đường khác.',
  },
  lines: {
    long: 'Vị thế mua {{qty}}',
    short: 'Vị thế bán {{qty}}',
    alert: 'Cảnh báo',
  },
  amend: {
    title: 'Sửa lệnh {{symbol}}',
    price: { current: 'Giá đặt hiện tại', new: 'Giá đặt mới' },
    trigger: { current: 'Giá kích hoạt hiện tại', new: 'Giá kích hoạt mới' },
    confirm: 'Xác nhận sửa lệnh',
  },
};
