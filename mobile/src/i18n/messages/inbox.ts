export const en = {
  title: 'Inbox',
  titleUnread: 'Inbox, unread messages',
  unread: 'New',
  channelName: 'Orders, alerts and margin',
  empty: {
    title: 'No messages yet',
    hint: 'Fills, price alerts, margin calls and expiry reminders arrive here.',
  },
  titles: {
    OrderFilled: 'Order filled',
    OrderRejected: 'Order rejected',
    OrderCancelled: 'Order cancelled',
    OrderShrunk: 'Order reduced',
    AmendRejected: 'Amendment rejected',
    CancelRejected: 'Cancellation rejected',
    ForcedClose: 'Forced close',
    PriceAlert: 'Price alert',
    MarginCall: 'Margin call',
    ExpiryWarning: 'Contract expiring',
  },
  orderName: 'Your {{side}} {{type}} order for {{symbol}}',
  bodies: {
    OrderFilled: '{{side}} {{lots}} {{symbol}} at {{price}}.',
    OrderEnded: '{{order}} has ended. {{reason}}.',
    OrderShrunk: '{{order}} now covers {{lots}}, to match your position.',
    AmendRejected: '{{order}} keeps its earlier terms.',
    CancelRejected: '{{order}} could not be cancelled. Check its status.',
    Liquidation: 'Your margin ran too low, so we sent an order to close {{lots}} of {{symbol}}.',
    Expiry: '{{symbol}} reached its close-by time, so we sent an order to close {{lots}}.',
    PriceAlert: '{{symbol}} reached {{price}}.',
    MarginCall:
      'Your margin ratio fell to {{ratio}}. Deposit {{shortfallVnd, vnd}} or close some lots.',
    ExpiryWarning:
      'Close your {{symbol}} position by {{closeBy, timestamp}}, or it will be closed for you.',
  },
  topics: {
    orders: { name: 'Orders', hint: 'Fills, rejections and orders changed for you' },
    priceAlerts: { name: 'Price alerts', hint: 'When a price you set is reached' },
    expiry: { name: 'Expiry reminders', hint: 'Before a position must be closed' },
    risk: {
      name: 'Margin calls and forced closes',
      hint: 'Always on, and also sent by SMS',
    },
  },
  settings: {
    title: 'Notifications',
    open: 'Notification settings',
    footnote:
      'Notifications appear while Phusa is open. Every message is kept in your inbox, whatever you choose here.',
    blockedTitle: 'Notifications are off on this phone',
    blockedHint: 'Allow them to see fills and alerts as they happen.',
    allow: 'Allow',
    openSystemSettings: 'Open settings',
  },
};

export const vi: typeof en = {
  title: 'Hộp thư',
  titleUnread: 'Hộp thư, có tin chưa đọc',
  unread: 'Mới',
  channelName: 'Lệnh, cảnh báo và ký quỹ',
  empty: {
    title: 'Chưa có tin nào',
    hint: 'Tin khớp lệnh, cảnh báo giá, gọi ký quỹ và nhắc đáo hạn sẽ hiện ở đây.',
  },
  titles: {
    OrderFilled: 'Lệnh đã khớp',
    OrderRejected: 'Lệnh bị từ chối',
    OrderCancelled: 'Lệnh đã hủy',
    OrderShrunk: 'Lệnh đã giảm khối lượng',
    AmendRejected: 'Không sửa được lệnh',
    CancelRejected: 'Không hủy được lệnh',
    ForcedClose: 'Tất toán bắt buộc',
    PriceAlert: 'Cảnh báo giá',
    MarginCall: 'Gọi ký quỹ',
    ExpiryWarning: 'Hợp đồng sắp đáo hạn',
  },
  orderName: 'Lệnh {{side}} {{symbol}} ({{type}})',
  bodies: {
    OrderFilled: '{{side}} {{lots}} {{symbol}} giá {{price}}.',
    OrderEnded: '{{order}} đã kết thúc. {{reason}}.',
    OrderShrunk: '{{order}} còn {{lots}}, tương ứng với vị thế của bạn.',
    AmendRejected: '{{order}} vẫn giữ nguyên như trước khi sửa.',
    CancelRejected: '{{order}} không hủy được. Hãy kiểm tra trạng thái lệnh.',
    Liquidation: 'Ký quỹ xuống quá thấp nên hệ thống đã đặt lệnh đóng {{lots}} {{symbol}}.',
    Expiry: '{{symbol}} đã đến hạn tất toán nên hệ thống đã đặt lệnh đóng {{lots}}.',
    PriceAlert: '{{symbol}} đã chạm {{price}}.',
    MarginCall:
      'Tỷ lệ ký quỹ giảm còn {{ratio}}. Hãy nộp thêm {{shortfallVnd, vnd}} hoặc đóng bớt vị thế.',
    ExpiryWarning:
      'Hãy đóng vị thế {{symbol}} trước {{closeBy, timestamp}}, nếu không hệ thống sẽ đóng thay bạn.',
  },
  topics: {
    orders: { name: 'Lệnh', hint: 'Lệnh khớp, bị từ chối hoặc được hệ thống điều chỉnh' },
    priceAlerts: { name: 'Cảnh báo giá', hint: 'Khi giá chạm mức bạn đã đặt' },
    expiry: { name: 'Nhắc đáo hạn', hint: 'Trước hạn tất toán vị thế' },
    risk: {
      name: 'Gọi ký quỹ và tất toán bắt buộc',
      hint: 'Luôn bật, và được gửi thêm qua SMS',
    },
  },
  settings: {
    title: 'Thông báo',
    open: 'Cài đặt thông báo',
    footnote:
      'Thông báo hiện khi Phusa đang mở. Dù bạn chọn thế nào, mọi tin vẫn được lưu trong hộp thư.',
    blockedTitle: 'Điện thoại đang tắt thông báo',
    blockedHint: 'Hãy cho phép để biết ngay khi lệnh khớp hoặc có cảnh báo.',
    allow: 'Cho phép',
    openSystemSettings: 'Mở cài đặt',
  },
};
