import { startGateway } from '@phusa/backend/gateway/startGateway';
import { getContracts } from '@phusa/backend/store/collections';
import { pino } from 'pino';
import { buildContract } from '../../core/test/builders';
import { createSampleUser } from '../../dev/accounts/createSampleUser';
import { convertMarketStep } from '../../dev/market/marketUpdates';
import { createSimulatedExchange } from '../../dev/market/simulatedExchange';
import { createMovableClock } from '../../dev/stack/movableClock';
import { createAccountReader } from './accountReader';
import { DEFAULT_MARKET } from './market';
import { createIsolatedContext } from './stack';
import { createInProcessClient, createPhoneNumber } from './users';

/**
 * Starts a gateway with its own project, clock, exchange and SMS inbox.
 * `symbol` defaults to the first contract's. Every action resolves once the gateway has drained.
 */
export async function startIsolatedGateway({
  contracts = [buildContract()],
  startTime = Date.now(),
} = {}) {
  const clock = createMovableClock(startTime);
  const smsTexts: string[] = [];
  const sms = {
    isDown: false,
    async sendSms(_phone, text) {
      if (sms.isDown) {
        throw new Error('The SMS gateway is down');
      }
      smsTexts.push(text);
    },
  };
  const context = {
    ...createIsolatedContext(),
    clock,
    sms,
    logger: pino({ level: process.env.LOG_LEVEL ?? 'silent' }),
  };
  const exchange = createSimulatedExchange({ clock });
  const defaultSymbol = contracts[0].symbol;
  let gateway;
  let exchangeClient;

  async function start() {
    exchangeClient = exchange.createClient();
    gateway = await startGateway({
      context,
      exchange: exchangeClient,
      calendar: exchange.calendar,
    });
    await gateway.drain();
  }

  function printMarket(step, symbol) {
    const contract = contracts.find(candidate => candidate.symbol === symbol);
    exchange.setMarket(symbol, convertMarketStep(contract, step));
  }

  for (const contract of contracts) {
    await getContracts(context.db).doc(contract.symbol).create(contract);
    printMarket(DEFAULT_MARKET, contract.symbol);
  }
  await start();

  return {
    context,
    clock,
    exchange,
    sms,
    smsTexts,
    start,
    stop: () => gateway.stop(),
    drain: () => gateway.drain(),
    restart: () => gateway.stop().then(start),
    getExchangeClient: () => exchangeClient,
    getStatistics: () => gateway.getStatistics(),

    setMarket(step, symbol = defaultSymbol) {
      printMarket(step, symbol);
      return gateway.drain();
    },

    /** Prints a trade at `last`, which is also the bid. */
    setPrice(last, symbol = defaultSymbol) {
      return this.setMarket({ bid: last, ask: last + 0.05, last }, symbol);
    },

    async createTrader(profile = {}) {
      const user = await createSampleUser(context, {
        phone: createPhoneNumber(),
        locale: 'en',
        balanceVnd: 40_000_000,
        ...profile,
      });
      async function call(name, request) {
        const result = await createInProcessClient(context, user)(name, request);
        await gateway.drain();
        return result;
      }
      const placeOrder = request =>
        call('placeOrder', {
          symbol: defaultSymbol,
          side: 'Buy',
          type: 'Market',
          qty: 1,
          ...request,
        });
      return { ...user, ...createAccountReader(context.db, user.id), call, placeOrder };
    },
  };
}
