/** The exchange's letters for January to December. */
export const MONTH_CODES = 'FGHJKMNQUVXZ';

const MONTH_SUFFIX_PATTERN = new RegExp(`([${MONTH_CODES}]\\d\\d|3M)$`);

/** Returns `KCEH27` for `KCE` and `2027-03`, and `LDKZ3M` for a rolling three-month contract. */
export function formatSymbol(productCode: string, deliveryMonth: string | null): string {
  if (deliveryMonth === null) {
    return `${productCode}3M`;
  }
  const [year, month] = deliveryMonth.split('-');
  return productCode + MONTH_CODES[Number(month) - 1] + year.slice(-2);
}

/** Product codes vary in length, so `symbol` is read from the right. */
export function parseProductCode(symbol: string): string {
  return symbol.replace(MONTH_SUFFIX_PATTERN, '');
}

/** Returns `03/2027` for `2027-03`, and `3M` for a rolling three-month contract. */
export function formatDeliveryMonth(deliveryMonth: string | null): string {
  return deliveryMonth === null ? '3M' : deliveryMonth.split('-').reverse().join('/');
}
