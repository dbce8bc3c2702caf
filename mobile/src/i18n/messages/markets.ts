export const en = {
  search: 'Search by name or symbol',
  chooseContract: 'Choose a contract',
  columns: 'Last · Bid / Ask',
  marginPerLot: 'Margin {{millions}}M ₫',
  addStar: 'Add {{name}} to Watchlist',
  removeStar: 'Remove {{name}} from Watchlist',
  watchlistHint: 'Tap a star to keep a contract here',
  tabs: {
    All: 'All',
    Agriculture: 'Agriculture',
    Energy: 'Energy',
    Industrial: 'Industrial',
    Metals: 'Metals',
  },
  sections: {
    Watchlist: 'Watchlist',
    Results: 'Results',
    Agriculture: 'Agriculture',
    Energy: 'Energy',
    Industrial: 'Industrial materials',
    Metals: 'Metals',
  },
  statuses: { Delisted: 'Delisted', Halted: 'Halted', SessionClosed: 'Closed', Delayed: 'Delayed' },
  budget: {
    title: 'Within my budget',
    explanation:
      'See only the contracts where your budget covers the margin and fee for one lot. Keep some spare: a small loss can bring a margin call.',
    amount: 'Budget',
    freeMargin: 'Your free margin is {{freeMarginVnd, vnd}}.',
    required: 'Enter the amount you want to trade with.',
    apply: 'Show contracts',
    summary: 'Up to {{budgetVnd, vnd}} per lot',
    change: 'Change',
  },
  empty: {
    search: {
      title: 'No contract matches',
      hint: 'Try a commodity such as “coffee”, or a symbol such as “KCE”.',
    },
    budget: {
      title: 'Nothing here within this budget',
      hint: 'Raise the budget or look more widely. Micro contracts need the least margin.',
    },
    listing: {
      title: 'No contracts listed yet',
      hint: 'They will appear here as soon as they open for trading.',
    },
  },
};

export const vi: typeof en = {
  search: 'Tìm theo tên hoặc mã',
  chooseContract: 'Chọn hợp đồng',
  columns: 'Giá · Mua / Bán',
  marginPerLot: 'Ký quỹ {{millions}} tr',
  addStar: 'Thêm {{name}} vào danh mục theo dõi',
  removeStar: 'Bỏ {{name}} khỏi danh mục theo dõi',
  watchlistHint: 'Chạm ngôi sao để ghim vào đây',
  tabs: {
    All: 'Tất cả',
    Agriculture: 'Nông sản',
    Energy: 'Năng lượng',
    Industrial: 'Nguyên liệu',
    Metals: 'Kim loại',
  },
  sections: {
    Watchlist: 'Theo dõi',
    Results: 'Kết quả',
    Agriculture: 'Nông sản',
    Energy: 'Năng lượng',
    Industrial: 'Nguyên liệu công nghiệp',
    Metals: 'Kim loại',
  },
  statuses: {
    Delisted: 'Hủy niêm yết',
    Halted: 'Tạm ngừng',
    SessionClosed: 'Đóng cửa',
    Delayed: 'Giá trễ',
  },
  budget: {
    title: 'Vừa số vốn',
    explanation:
      'Chỉ hiện các hợp đồng mà số vốn của bạn đủ ký quỹ và phí cho một lot. Nên để dư một khoản, vì chỉ cần lỗ nhẹ là có thể bị gọi ký quỹ.',
    amount: 'Số vốn',
    freeMargin: 'Ký quỹ khả dụng của bạn là {{freeMarginVnd, vnd}}.',
    required: 'Hãy nhập số vốn bạn định giao dịch.',
    apply: 'Xem hợp đồng',
    summary: 'Tối đa {{budgetVnd, vnd}} mỗi lot',
    change: 'Đổi',
  },
  empty: {
    search: {
      title: 'Không tìm thấy hợp đồng',
      hint: 'Hãy thử tên hàng hóa như “cà phê”, hoặc mã như “KCE”.',
    },
    budget: {
      title: 'Chưa có hợp đồng vừa số vốn này',
      hint: 'Hãy tăng số vốn hoặc tìm rộng hơn. Hợp đồng micro cần ít ký quỹ nhất.',
    },
    listing: {
      title: 'Chưa có hợp đồng niêm yết',
      hint: 'Hợp đồng sẽ hiện ở đây ngay khi được mở giao dịch.',
    },
  },
};
