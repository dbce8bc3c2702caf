import { randomInt } from 'node:crypto';
import { setMarket } from '../../../support/market';
import { createTrader } from '../../support/trader';
import { FULL_NAME } from '../contentTexts';

/** Its margin and tick value make a few dozen lots worth tens of billions. */
const LARGE_CONTRACT = {
  name: 'Mini Arabica Coffee',
  nameVi: 'Cà phê Arabica mini',
  contractSize: 800_000,
  tickValueVnd: 10_000_000,
  initialMargin: 32_000,
  maintenanceMargin: 24_000,
  initialMarginVnd: 800_000_000,
  maintenanceMarginVnd: 600_000_000,
  feePerLotVnd: 350_000,
};

/** Returns a trader who deposited 100 billion đồng, took a profit and is still long 60 lots. */
export async function createLargeAccount(locale) {
  // Digits are tabular, so the symbol has the same width in every run.
  const productCode = `L${randomInt(100_000, 1_000_000)}`;
  const trader = await createTrader(
    { locale, fullName: FULL_NAME, balanceVnd: 100_000_000_000 },
    { ...LARGE_CONTRACT, productCode, symbol: `${productCode}Z99` },
  );
  await trader.placeOrder({ qty: 80 });
  await setMarket(trader.contract, { bid: 187.95, ask: 188, last: 188 });
  await trader.placeOrder({ side: 'Sell', qty: 20 });
  return trader;
}
