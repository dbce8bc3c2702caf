import { render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import HistoryRow from '../src/components/trade/HistoryRow';
import { i18n } from '../src/i18n';

jest.mock('../src/store/market', () => ({
  useContract: () => ({ data: require('../../core/test/builders').buildContract() }),
}));

const FILLED_ORDER = {
  symbol: 'TESTZ99',
  side: 'Sell',
  type: 'Market',
  status: 'Filled',
  origin: 'Client',
  qty: 2,
  filledQty: 2,
  avgFill: 3739,
  trailDistance: null,
  feeVnd: 0,
  realisedPnlVnd: 0,
  updatedAt: Date.UTC(2099, 10, 20, 14),
};

async function renderHistoryRow(overrides, language = 'en') {
  await i18n.changeLanguage(language);
  render(
    <I18nextProvider i18n={i18n}>
      <HistoryRow order={{ ...FILLED_ORDER, ...overrides }} />
    </I18nextProvider>,
  );
}

test.each([
  ['en', 'Forced close at expiry'],
  ['vi', 'Tất toán do đáo hạn'],
])('a forced close at expiry is labelled in %s', async (language, expectedLabel) => {
  await renderHistoryRow({ origin: 'Expiry' }, language);

  expect(screen.getByTestId('past-order')).toHaveTextContent(expectedLabel, { exact: false });
});

test('a close by the client is not labelled as forced', async () => {
  await renderHistoryRow({ origin: 'Client' });

  expect(screen.getByTestId('past-order')).not.toHaveTextContent(/Forced close/);
});

test('an order cancelled at expiry gives that reason', async () => {
  await renderHistoryRow({ status: 'Cancelled', filledQty: 0, rejectReason: 'Expiry' });

  expect(screen.getByTestId('past-order')).toHaveTextContent(/reached its close-by time/);
});
