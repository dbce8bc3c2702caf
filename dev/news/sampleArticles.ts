import {
  type CallableRequest,
  type Contract,
  convertTicksToPrice,
  DAY_MS,
  type EpochMs,
} from '@phusa/core';
import { getIndicativePrice } from '../catalogue/indicativePrices';

/** `nearestMonths` holds one contract per product. */
export function listSampleArticles(
  nearestMonths: Contract[],
  now: EpochMs,
): Array<CallableRequest<'saveArticle'>> {
  const [arabica, robusta, microCorn] = ['KCE', 'LRC', 'MZC'].map(code =>
    nearestMonths.find(contract => contract.productCode === code)!,
  );
  const getCornPrice = (tickOffset: number): number =>
    convertTicksToPrice(getIndicativePrice(microCorn)! + tickOffset, microCorn.tickSize);
  return [
    {
      id: 'sample-position-size',
      category: 'Expert',
      title: 'Decide the loss first, then the number of lots',
      authorRole: 'Risk analyst (sample)',
      symbols: [arabica.symbol, robusta.symbol],
      markdown: [
        'Margin tells you how many lots you *can* hold, not how many you *should*.',
        '1. Choose the price at which your idea is wrong.\n2. Choose how much you can lose.\n3. Divide that by the loss on one lot, fees included.',
        'The Margin Calculator does the last step for you.',
      ].join('\n\n'),
    },
    {
      id: 'sample-corn-recommendation',
      category: 'Expert',
      title: 'Ngô micro: chờ mua khi giá lùi về vùng hỗ trợ',
      authorRole: 'Chuyên gia nông sản (mẫu)',
      symbols: [],
      markdown: [
        'Đây là khuyến nghị **mẫu** trên giá mô phỏng.',
        '### Kế hoạch',
        '- Đặt lệnh giới hạn dưới giá hiện tại, không mua đuổi.\n- Gắn sẵn cắt lỗ và chốt lời.\n- Hủy lệnh nếu hết hiệu lực mà chưa khớp.',
      ].join('\n\n'),
      recommendation: {
        symbol: microCorn.symbol,
        side: 'Buy',
        entry: getCornPrice(-8),
        stop: getCornPrice(-28),
        target: getCornPrice(32),
        validUntil: now + 14 * DAY_MS,
      },
    },
  ];
}
