export const en = {
  field: {
    decrease: 'Decrease: {{label}}',
    increase: 'Increase: {{label}}',
    invalidCount: 'Enter a whole number from 1 to {{max}}.',
    malformedPrice: 'Use digits and one decimal mark, with no thousands separator.',
    nonPositivePrice: 'The price must be above zero.',
    offTick: 'The price moves in steps of {{tickSize}}.',
    atMarket: '{{price}} is the last price',
    aboveMarket_one: '{{price}} is 1 tick above the market ({{percent}})',
    aboveMarket_other: '{{price}} is {{distance}} ticks above the market ({{percent}})',
    belowMarket_one: '{{price}} is 1 tick below the market ({{percent}})',
    belowMarket_other: '{{price}} is {{distance}} ticks below the market ({{percent}})',
  },
};

export const vi: typeof en = {
  field: {
    decrease: 'Giảm: {{label}}',
    increase: 'Tăng: {{label}}',
    invalidCount: 'Nhập số nguyên từ 1 đến {{max}}.',
    malformedPrice: 'Chỉ dùng chữ số và một dấu thập phân, không phân cách hàng nghìn.',
    nonPositivePrice: 'Giá phải lớn hơn 0.',
    offTick: 'Giá phải theo bước {{tickSize}}.',
    atMarket: '{{price}} bằng giá khớp gần nhất',
    aboveMarket_one: '{{price}} cao hơn thị trường 1 bước giá ({{percent}})',
    aboveMarket_other: '{{price}} cao hơn thị trường {{distance}} bước giá ({{percent}})',
    belowMarket_one: '{{price}} thấp hơn thị trường 1 bước giá ({{percent}})',
    belowMarket_other: '{{price}} thấp hơn thị trường {{distance}} bước giá ({{percent}})',
  },
};
