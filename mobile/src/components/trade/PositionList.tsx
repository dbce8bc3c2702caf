import { getOpeningSide, type Side } from '@phusa/core';
import { type ReactElement, useState } from 'react';
import { useContracts } from '../../store/market';
import { useAccount } from '../../store/portfolio';
import CardList from './CardList';
import CloseAllSheet from './CloseAllSheet';
import CloseSheet from './CloseSheet';
import EmptySegment from './EmptySegment';
import PortfolioSummary from './PortfolioSummary';
import PositionCard from './PositionCard';
import ProtectSheet from './ProtectSheet';
import TradeNotices from './TradeNotices';
import { type OpenPosition, usePositions } from './usePositions';

type Selection = { sheet: 'close' | 'protect'; symbol: string; side: Side };

export default function PositionList(): ReactElement {
  const account = useAccount();
  const contracts = useContracts();
  const positions = usePositions();
  const [selection, setSelection] = useState<Selection | null>(null);
  const [isCloseAllOpen, setIsCloseAllOpen] = useState(false);
  const selected = positions?.find(
    ({ contract, netQty }) =>
      contract.symbol === selection?.symbol && getOpeningSide(netQty) === selection.side,
  );

  // A sheet closes with its position, and must not reopen for the next one.
  if (selection && !selected) {
    setSelection(null);
  }

  const openSheet = (sheet: Selection['sheet'], { contract, netQty }: OpenPosition): void =>
    setSelection({ sheet, symbol: contract.symbol, side: getOpeningSide(netQty) });
  const SelectedSheet = selection?.sheet === 'close' ? CloseSheet : ProtectSheet;
  return (
    <>
      <CardList
        source={account.data ? contracts : account}
        items={positions}
        getKey={position => position.contract.symbol}
        renderItem={position => (
          <PositionCard
            position={position}
            onProtect={() => openSheet('protect', position)}
            onClose={() => openSheet('close', position)}
          />
        )}
        header={
          <>
            <TradeNotices />
            {positions?.length ? (
              <PortfolioSummary onCloseAll={() => setIsCloseAllOpen(true)} />
            ) : null}
          </>
        }
        empty={<EmptySegment segment="positions" />}
      />
      {selected ? <SelectedSheet position={selected} onClose={() => setSelection(null)} /> : null}
      {isCloseAllOpen ? (
        <CloseAllSheet positions={positions ?? []} onClose={() => setIsCloseAllOpen(false)} />
      ) : null}
    </>
  );
}
