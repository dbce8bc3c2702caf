import { drainGateway, setMarket } from '../../../support/market';
import { buildWave, storeHistory } from '../../support/chart';
import { selectContract } from '../../support/markets';
import { signIn } from '../../support/signIn';
import { dragFingers, getCenter } from '../../support/touch';
import type { Tour } from '../types';
import { createLargeAccount } from './largeAccount';

const getConfirmLabel = t => t('ticket:confirm', { side: t('sides.Buy') });

export const tradingTour: Tour = {
  name: 'ticket, chart and orders',
  async prepare(page, locale) {
    const trader = await createLargeAccount(locale);
    await Promise.all([
      trader.placeOrder({ type: 'Limit', qty: 10, price: 186, stopLoss: 185, takeProfit: 189 }),
      storeHistory(trader.contract, buildWave(100)),
      signIn(page, trader.user),
    ]);
    await selectContract(page, trader.symbol);
    return trader;
  },
  stops: [
    {
      screen: 'OrderTicket',
      open: ({ tapButton }) => tapButton('sides.Buy'),
      landmark: 'ticket:marketPrice',
      action: getConfirmLabel,
    },
    {
      screen: 'OrderTicket',
      state: 'Trailing Stop',
      open: ({ tapTab }) => tapTab('orderTypes.TrailingStop'),
      landmark: 'ticket:trailDistance',
      action: getConfirmLabel,
    },
    {
      screen: 'OrderTicket',
      state: 'Limit with legs and warnings',
      async open({ fillField, tapSwitch, tapTab }) {
        await tapTab('orderTypes.Limit');
        await fillField('ticket:price', '188');
        await fillField('ticket:quantity', '60');
        await tapSwitch('ticket:attachLegs');
        await fillField('orderTypes.StopLoss', '185');
        await fillField('orderTypes.TakeProfit', '195');
      },
      landmark: 'ticket:warnings.marketable',
      action: getConfirmLabel,
    },
    {
      screen: 'OrderTicket',
      state: 'insufficient margin',
      open: ({ fillField }) => fillField('ticket:quantity', '100'),
      landmark: 'ticket:insufficientMargin.title',
      action: getConfirmLabel,
    },
    {
      screen: 'Chart',
      async open({ page, t, goBack, tapButton }) {
        await goBack();
        await tapButton('contract:tools.chart');
        // The leg of the unfilled entry is labelled with the lots that it will protect.
        await page.getByText(`${t('sides.Sell')} 10 SL`).waitFor();
      },
      landmark: 'chart:indicators.title',
    },
    {
      sheet: 'IndicatorSheet',
      open: ({ tapButton }) => tapButton('chart:indicators.title'),
      landmark: 'chart:averages.title',
      action: t => t('chart:averages.add', { kind: 'EMA' }),
    },
    {
      sheet: 'MoveOrderSheet',
      async open({ page }) {
        const from = await getCenter(page.getByRole('slider'));
        await dragFingers(page, [{ from, to: { ...from, y: from.y - 60 } }]);
      },
      landmark: 'chart:amend.price.new',
      action: 'chart:amend.confirm',
    },
    {
      screen: 'Trade',
      state: 'open orders',
      open: ({ openTab }) => openTab('Trade'),
      landmark: 'trade:order.swipeHint',
    },
    {
      sheet: 'OrderSheet',
      state: 'amendment',
      open: ({ tapRow }) => tapRow('orderTypes.Limit'),
      landmark: 'trade:order.amendTitle',
      action: 'trade:order.saveChanges',
    },
    {
      sheet: 'OrderSheet',
      open: ({ tapRow }) => tapRow('trade:order.attached'),
      landmark: 'trade:order.awaitsEntry',
    },
    {
      sheet: 'CancelAllSheet',
      open: ({ tapButton }) => tapButton('trade:cancelAll.action'),
      landmark: 'trade:cancelAll.title',
    },
    {
      screen: 'Trade',
      state: 'history',
      open: ({ tapTab }) => tapTab('trade:segments.history'),
      landmark: 'trade:order.realisedPnl',
    },
    {
      screen: 'Trade',
      state: 'positions',
      open: ({ tapTab }) => tapTab('trade:segments.positions'),
      landmark: 'trade:position.averagePrice',
    },
    {
      sheet: 'ProtectSheet',
      open: ({ tapButton }) => tapButton('trade:position.protect'),
      landmark: 'trade:protect.explanation',
      action: 'save',
    },
    {
      sheet: 'CloseSheet',
      open: ({ tapButton }) => tapButton('trade:position.close'),
      landmark: 'trade:close.estimatedPnl',
      action: t => t('trade:close.confirm', { lots: t('lots', { count: 60 }) }),
    },
    {
      sheet: 'CloseAllSheet',
      open: ({ tapButton }) => tapButton('trade:closeAll.action'),
      landmark: 'trade:closeAll.title',
    },
    {
      screen: 'Trade',
      state: 'margin call',
      async open(_driver, { user, contract }) {
        await user.call('cancelAllOrders', {});
        await drainGateway();
        await setMarket(contract, { bid: 180.6, ask: 180.65, last: 180.6 });
      },
      landmark: 'trade:position.marginCallReached',
    },
    {
      screen: 'Inbox',
      open: ({ tapRow }) => tapRow('inbox:title'),
      landmark: 'inbox:titles.OrderFilled',
    },
  ],
};
