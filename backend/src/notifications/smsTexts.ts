import { formatPercent, formatVnd, type InboxItem, type Locale } from '@phusa/core';

type SmsTexts = {
  MarginCall: (marginRatio: string, shortfall: string) => string;
  Liquidation: () => string;
  Expiry: (qty: number, symbol: string) => string;
};

const TEXTS: Record<Locale, SmsTexts> = {
  en: {
    MarginCall: (marginRatio, shortfall) =>
      `Phusa: margin call. Your margin ratio is ${marginRatio}. Deposit ${shortfall} or reduce your positions to avoid liquidation.`,
    Liquidation: () =>
      'Phusa: your margin ratio fell below the liquidation level, so we are closing positions. Open the app for details.',
    Expiry: (qty, symbol) =>
      `Phusa: ${symbol} has reached its close-by time, so we are closing your ${qty}-lot position.`,
  },
  vi: {
    MarginCall: (marginRatio, shortfall) =>
      `Phusa: yêu cầu bổ sung ký quỹ. Tỷ lệ ký quỹ của bạn còn ${marginRatio}. Hãy nộp thêm ${shortfall} hoặc giảm vị thế để tránh bị tất toán bắt buộc.`,
    Liquidation: () =>
      'Phusa: tỷ lệ ký quỹ của bạn đã xuống dưới mức xử lý nên chúng tôi đang tất toán bắt buộc vị thế. Mở ứng dụng để xem chi tiết.',
    Expiry: (qty, symbol) =>
      `Phusa: hợp đồng ${symbol} đã đến hạn tất toán nên chúng tôi đang đóng ${qty} lot của bạn.`,
  },
};

/** Throws for a kind of item that is never sent by SMS. */
export function composeSmsText(item: InboxItem, locale: Locale): string {
  const texts = TEXTS[locale];
  if (item.kind === 'MarginCall') {
    const marginRatio = formatPercent(Math.floor(item.marginRatio * 100), locale, { decimals: 0 });
    return texts.MarginCall(marginRatio, formatVnd(item.shortfallVnd, locale));
  }
  if (item.kind === 'ForcedClose') {
    return texts[item.origin](item.qty, item.symbol);
  }
  throw new Error(`Inbox item kind ${item.kind} has no SMS text`);
}
