import { parsePrice } from '@phusa/core';
import { useMutation, useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { runCommand } from '../../commands/client';

const PRICE_MOVES = [
  { label: '−5%', percent: -5 },
  { label: '−1%', percent: -1 },
  { label: '−10 ticks', ticks: -10 },
  { label: '+10 ticks', ticks: 10 },
  { label: '+1%', percent: 1 },
  { label: '+5%', percent: 5 },
];

/** Arabica coffee, which the README trades. */
const DEFAULT_PRODUCT_CODE = 'KCE';

export default function MarketPanel(): ReactElement | null {
  const [selectedSymbol, setSelectedSymbol] = useState<string>();
  const { data: markets = [], refetch } = useQuery({
    queryKey: ['markets'],
    queryFn: () => runCommand('listMarkets'),
  });
  const { mutate, error } = useMutation({
    mutationFn: (command: () => Promise<void>) => command(),
    onSettled: () => refetch(),
  });
  const market =
    markets.find(({ symbol }) => symbol === selectedSymbol) ??
    markets.find(({ symbol }) => symbol.startsWith(DEFAULT_PRODUCT_CODE)) ??
    markets.at(0);
  if (!market) {
    return null;
  }
  const { symbol, lastPrice, isHalted, isSessionOpen, isFeedCut } = market;
  const isEveryFeedCut = markets.every(other => other.isFeedCut);

  async function setPrice(form: FormData): Promise<void> {
    const price = parsePrice(String(form.get('price')));
    if (price === null) {
      throw new Error('Enter a price such as 187.35.');
    }
    await runCommand('setMarket', { symbol, bid: price, ask: price, last: price });
  }

  const renderButton = (label: string, command: () => Promise<void>): ReactElement => (
    <button key={label} type="button" onClick={() => mutate(command)}>
      {label}
    </button>
  );

  return (
    <section>
      <h2>Simulated exchange</h2>
      <label>
        Contract
        <select value={symbol} onChange={event => setSelectedSymbol(event.target.value)}>
          {markets.map(option => (
            <option key={option.symbol} value={option.symbol}>
              {option.symbol} · {option.name}
            </option>
          ))}
        </select>
      </label>
      <p>
        Last trade <code>{lastPrice ?? '–'}</code>
      </p>
      <div className="row">
        {PRICE_MOVES.map(({ label, ...move }) =>
          renderButton(label, () => runCommand('movePrice', { symbol, ...move })),
        )}
      </div>
      <form action={form => mutate(() => setPrice(form))}>
        <div className="row">
          <label>
            Price
            <input name="price" inputMode="decimal" required />
          </label>
          <button>Set price</button>
        </div>
      </form>
      <div className="row">
        {renderButton(isHalted ? 'Resume trading' : 'Halt', () =>
          runCommand('setHalted', { symbol, isHalted: !isHalted }),
        )}
        {renderButton(isSessionOpen ? 'Close session' : 'Open session', () =>
          runCommand('setSessionOpen', { symbol, isOpen: !isSessionOpen }),
        )}
        {renderButton(isFeedCut ? 'Restore this feed' : 'Cut this feed', () =>
          runCommand('setFeedCut', { symbol, isCut: !isFeedCut }),
        )}
        {renderButton(isEveryFeedCut ? 'Restore all feeds' : 'Cut all feeds', () =>
          runCommand('setFeedCut', { isCut: !isEveryFeedCut }),
        )}
      </div>
      {error ? <p role="alert">{error.message}</p> : null}
    </section>
  );
}
