export const en = {
  title: 'News',
  categories: {
    Macro: 'Macro',
    Crop: 'Crop reports',
    Monetary: 'Monetary policy',
    Expert: 'Expert views',
  },
  empty: { title: 'Nothing here yet', hint: 'New items appear as soon as they are published.' },
  macro: { label: 'Key US figures' },
  related: { title: 'Related news', empty: 'No news about this contract yet.' },
  calendar: {
    title: 'Report calendar',
    subtitle: 'In your local time',
    next: 'Next: {{title}}',
    empty: {
      title: 'No reports scheduled',
      hint: 'Coming reports appear here once their dates are known.',
    },
  },
  article: {
    title: 'Article',
    body: 'Article text',
    readAtSource: 'Read at the source',
    unavailable: {
      title: 'This article is no longer available',
      hint: 'Its author has withdrawn it.',
    },
  },
  recommendation: {
    title: 'Recommendation',
    tag: { Buy: 'Buy idea', Sell: 'Sell idea' },
    entry: 'Entry',
    stop: 'Stop',
    target: 'Target',
    validUntil: 'Valid until',
    expired: 'Expired',
    openTicket: 'Review in the order ticket',
    disclaimer:
      'This is an opinion, not personal advice or a promise of profit. Losses can exceed your deposit. No order is placed until you confirm it.',
  },
};

export const vi: typeof en = {
  title: 'Tin tức',
  categories: {
    Macro: 'Vĩ mô',
    Crop: 'Báo cáo mùa vụ',
    Monetary: 'Chính sách tiền tệ',
    Expert: 'Nhận định',
  },
  empty: { title: 'Chưa có tin nào', hint: 'Tin mới sẽ hiện ngay khi được đăng.' },
  macro: { label: 'Các chỉ số chính của Mỹ' },
  related: { title: 'Tin liên quan', empty: 'Chưa có tin nào về hợp đồng này.' },
  calendar: {
    title: 'Lịch báo cáo',
    subtitle: 'Theo giờ trên máy của bạn',
    next: 'Sắp tới: {{title}}',
    empty: {
      title: 'Chưa có lịch báo cáo',
      hint: 'Các báo cáo sắp tới sẽ hiện ở đây khi có ngày công bố.',
    },
  },
  article: {
    title: 'Bài viết',
    body: 'Nội dung bài viết',
    readAtSource: 'Đọc tại nguồn',
    unavailable: { title: 'Bài viết không còn nữa', hint: 'Tác giả đã gỡ bài viết này.' },
  },
  recommendation: {
    title: 'Khuyến nghị',
    tag: { Buy: 'Khuyến nghị mua', Sell: 'Khuyến nghị bán' },
    entry: 'Giá vào lệnh',
    stop: 'Cắt lỗ',
    target: 'Giá mục tiêu',
    validUntil: 'Hiệu lực đến',
    expired: 'Hết hiệu lực',
    openTicket: 'Xem trên phiếu lệnh',
    disclaimer:
      'Đây là nhận định, không phải tư vấn cá nhân hay cam kết lợi nhuận. Khoản lỗ có thể vượt số tiền đã nộp. Lệnh chỉ được đặt khi bạn xác nhận.',
  },
};
