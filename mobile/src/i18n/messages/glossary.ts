export const en = {
  explain: '{{term}}: what is this?',
  terms: {
    margin: {
      title: 'Margin',
      text: 'The deposit set aside for each lot you hold or have on order. It is not a cost: it is released when you close. It is only a small part of the contract’s value, so gains and losses can be larger than it.',
    },
    maintenanceMargin: {
      title: 'Maintenance margin',
      text: 'The least equity you must keep for each open lot. Below it you get a margin call.',
    },
    freeMargin: {
      title: 'Free margin',
      text: 'Your equity less the margin in use. This is what you can put towards new orders.',
    },
    marginRatio: {
      title: 'Margin ratio',
      text: 'Your equity as a share of the maintenance margin of all your positions. Higher is safer. When it falls too low you are asked to deposit, and lower still, lots are closed for you.',
    },
    marginCall: {
      title: 'Margin call',
      text: 'A request to deposit more or to close some lots, because losses have taken your equity too low. If losses keep growing, lots are closed for you.',
    },
    equity: {
      title: 'Equity',
      text: 'Your balance plus the profit or loss of your open positions at the latest prices.',
    },
    lot: {
      title: 'Lot',
      text: 'One contract: a fixed amount of the commodity, set by the exchange. You trade whole lots. Mini and micro contracts are smaller and need less margin.',
    },
    tick: {
      title: 'Tick',
      text: 'The smallest step by which a price can move. The tick value is what one such step gains or loses on one lot.',
    },
    marketOrder: {
      title: 'Market order',
      text: 'Trades at once at the best prices on offer. The price is not guaranteed, and any lots that cannot be filled are cancelled.',
    },
    limitOrder: {
      title: 'Limit order',
      text: 'Trades only at your price or better. It waits until the market gets there, which may never happen.',
    },
    stopLoss: {
      title: 'Stop Loss',
      text: 'Becomes a market order when the price moves against you as far as your trigger. It works with the app closed. If the price jumps, it fills at the next price on offer, which can be worse.',
    },
    takeProfit: {
      title: 'Take Profit',
      text: 'Becomes a market order when the price moves in your favour as far as your trigger. It works with the app closed.',
    },
    trailingStop: {
      title: 'Trailing Stop',
      text: 'A stop that follows the price at a distance you choose. It moves only in your favour, and fires when the price turns back by that distance.',
    },
    reduceOnly: {
      title: 'Reduce only',
      text: 'The order can only close lots that you hold. It shrinks with your position and never opens a new one.',
    },
    notional: {
      title: 'Notional value',
      text: 'The full value of the commodity behind your lots. Profit and loss follow this amount, not the margin.',
    },
    leverage: {
      title: 'Leverage',
      text: 'Notional value divided by the money behind it. At 10×, a 1% move in price is a 10% gain or loss on that money.',
    },
    expiry: {
      title: 'Close-by time',
      text: 'Each contract is for one delivery month. Close your position or move it to the next month before this time, or it is closed for you.',
    },
  },
};

export type GlossaryTerm = keyof typeof en.terms;

export const vi: typeof en = {
  explain: '{{term}} là gì?',
  terms: {
    margin: {
      title: 'Ký quỹ',
      text: 'Khoản tiền được giữ lại cho mỗi lot bạn đang nắm giữ hoặc đang đặt lệnh. Đây không phải chi phí: tiền được trả lại khi bạn đóng vị thế. Ký quỹ chỉ là một phần nhỏ giá trị hợp đồng nên lãi, lỗ có thể lớn hơn khoản này.',
    },
    maintenanceMargin: {
      title: 'Ký quỹ duy trì',
      text: 'Mức tài sản ròng tối thiểu bạn phải giữ cho mỗi lot đang mở. Xuống dưới mức này, bạn sẽ bị gọi ký quỹ.',
    },
    freeMargin: {
      title: 'Ký quỹ khả dụng',
      text: 'Tài sản ròng trừ đi ký quỹ đang dùng. Đây là số tiền bạn có thể dùng để đặt lệnh mới.',
    },
    marginRatio: {
      title: 'Tỷ lệ ký quỹ',
      text: 'Tài sản ròng so với ký quỹ duy trì của tất cả vị thế. Càng cao càng an toàn. Khi tỷ lệ xuống thấp, bạn được yêu cầu nộp thêm tiền; thấp hơn nữa, hệ thống sẽ đóng bớt vị thế.',
    },
    marginCall: {
      title: 'Gọi ký quỹ',
      text: 'Yêu cầu nộp thêm tiền hoặc đóng bớt vị thế vì khoản lỗ đã làm tài sản ròng xuống quá thấp. Nếu lỗ tiếp tục tăng, hệ thống sẽ đóng bớt vị thế của bạn.',
    },
    equity: {
      title: 'Tài sản ròng',
      text: 'Số dư cộng với lãi, lỗ của các vị thế đang mở tính theo giá mới nhất.',
    },
    lot: {
      title: 'Lot',
      text: 'Một hợp đồng, tức một lượng hàng hóa cố định do sở giao dịch quy định. Bạn giao dịch theo số lot nguyên. Hợp đồng mini và micro nhỏ hơn nên cần ít ký quỹ hơn.',
    },
    tick: {
      title: 'Bước giá',
      text: 'Mức thay đổi nhỏ nhất của giá. Giá trị bước giá là số tiền một lot lãi hoặc lỗ khi giá đi một bước.',
    },
    marketOrder: {
      title: 'Lệnh thị trường',
      text: 'Khớp ngay ở mức giá tốt nhất đang có. Giá khớp không được bảo đảm, và phần không khớp được sẽ bị hủy.',
    },
    limitOrder: {
      title: 'Lệnh giới hạn',
      text: 'Chỉ khớp ở giá bạn đặt hoặc tốt hơn. Lệnh chờ đến khi thị trường chạm mức đó, và có thể không bao giờ khớp.',
    },
    stopLoss: {
      title: 'Cắt lỗ',
      text: 'Trở thành lệnh thị trường khi giá đi ngược hướng tới mức kích hoạt. Lệnh vẫn hoạt động khi bạn tắt ứng dụng. Nếu giá nhảy vọt, lệnh khớp ở giá kế tiếp, có thể xấu hơn mức đã đặt.',
    },
    takeProfit: {
      title: 'Chốt lời',
      text: 'Trở thành lệnh thị trường khi giá đi đúng hướng tới mức kích hoạt. Lệnh vẫn hoạt động khi bạn tắt ứng dụng.',
    },
    trailingStop: {
      title: 'Cắt lỗ động',
      text: 'Lệnh cắt lỗ bám theo giá ở một khoảng cách bạn chọn. Mức kích hoạt chỉ dịch theo hướng có lợi cho bạn, và lệnh được kích hoạt khi giá quay đầu đúng khoảng cách đó.',
    },
    reduceOnly: {
      title: 'Chỉ giảm vị thế',
      text: 'Lệnh chỉ có thể đóng số lot bạn đang giữ. Lệnh tự giảm theo vị thế và không bao giờ mở vị thế mới.',
    },
    notional: {
      title: 'Giá trị hợp đồng',
      text: 'Toàn bộ giá trị lượng hàng hóa ứng với số lot của bạn. Lãi, lỗ tính trên số tiền này chứ không phải trên ký quỹ.',
    },
    leverage: {
      title: 'Đòn bẩy',
      text: 'Giá trị hợp đồng chia cho số vốn bỏ ra. Với đòn bẩy 10×, giá đổi 1% nghĩa là vốn lãi hoặc lỗ 10%.',
    },
    expiry: {
      title: 'Hạn tất toán',
      text: 'Mỗi hợp đồng ứng với một tháng giao hàng. Hãy đóng vị thế hoặc chuyển sang tháng sau trước hạn này, nếu không hệ thống sẽ đóng thay bạn.',
    },
  },
};
