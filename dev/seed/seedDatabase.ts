import type { FunctionsContext } from '@phusa/backend/context';
import type { StackOptions } from '../stack/runStack';
import { seedBank } from './seedBank';
import { seedCandles } from './seedCandles';
import { seedContracts } from './seedContracts';
import { seedExchangeRates } from './seedExchangeRates';
import { seedLogins } from './seedLogins';
import { seedNews } from './seedNews';

/** Runs at every start, so it adds only what is missing and keeps what the developer changed. */
export type Seed = (context: FunctionsContext, options: StackOptions) => Promise<void>;

export const seedDatabase: Seed = async (context, options) => {
  await seedContracts(context, options);
  await Promise.all(
    [seedCandles, seedBank, seedExchangeRates, seedLogins, seedNews].map(seed =>
      seed(context, options),
    ),
  );
};
