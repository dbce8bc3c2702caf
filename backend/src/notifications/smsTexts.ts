import { formatNumber, formatPercent, type InboxItem, type Locale } from '@phusa/core';

type SmsTexts = {
  MarginCall: (marginRatio: string, shortfall: string) => string;
  Liquidation: () => string;
  Expiry: (qty: number, symbol: string) => string;
};

/** The Vietnamese has no diacritics, which would cut an SMS segment from 160 characters to 70. */
const TEXTS: Record<Locale, SmsTexts> = {
  en: {
    MarginCall: (marginRatio, shortfall) =>
      `Phusa: margin call. Your margin ratio is ${marginRatio}. Deposit ${shortfall} VND or reduce your positions to avoid liquidation.`,
    Liquidation: () =>
      'Phusa: your margin ratio fell below the liquidation level, so we are closing positions. Open the app for details.',
    Expiry: (qty, symbol) =>
      `Phusa: ${symbol} has reached its close-by time, so we are closing your ${qty}-lot position.`,
  },
  vi: {
    MarginCall: (marginRatio, shortfall) =>
      `Phusa: ty le ky quy cua ban con ${marginRatio}. Vui long nop them ${shortfall} VND hoac giam vi the de tranh bi tat toan bat buoc.`,
    Liquidation: () =>
      'Phusa: ty le ky quy cua ban da xuong duoi muc xu ly nen vi the dang bi tat toan bat buoc. Mo ung dung de xem chi tiet.',
    Expiry: (qty, symbol) =>
      `Phusa: hop dong ${symbol} da den han tat toan nen chung toi dang dong ${qty} lot cua ban.`,
  },
};

/** Throws for a kind of item that is never sent by SMS. */
export function composeSmsText(item: InboxItem, locale: Locale): string {
  const texts = TEXTS[locale];
  if (item.kind === 'MarginCall') {
    // Rounding up could show 100% in a call for being below 100%.
    const marginRatio = formatPercent(Math.floor(item.marginRatio * 100), locale, { decimals: 0 });
    return texts.MarginCall(marginRatio, formatNumber(item.shortfallVnd, locale));
  }
  if (item.kind === 'ForcedClose') {
    return texts[item.origin](item.qty, item.symbol);
  }
  throw new Error(`Inbox item kind ${item.kind} has no SMS text`);
}
