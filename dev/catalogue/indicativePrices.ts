import type { Contract, Ticks } from '@phusa/core';
import { PRODUCTS } from './products';

/** Returns the sample price of the contract's product, or null if the catalogue lacks the product. */
export function getIndicativePrice(
  contract: Pick<Contract, 'productCode' | 'tickSize'>,
): Ticks | null {
  const product = PRODUCTS.find(candidate => candidate.mxv_code === contract.productCode);
  return product ? Math.round(product.indicative_price / contract.tickSize) : null;
}
