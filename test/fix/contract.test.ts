import { testExchangeClientContract } from '../exchange/exchangeClientContract';
import { setUpVenue } from './fixtures';

testExchangeClientContract(async () => {
  const { venue, createClient } = await setUpVenue();
  return { exchange: venue.exchange, client: createClient() };
});
