import type { Contract } from '@phusa/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDerivedValue } from 'react-native-reanimated';
import { useAlerts } from '../../api/alerts';
import { isPriceLineShown, listPriceLines, separateLabels } from '../../chart/priceLines';
import { projectValue } from '../../chart/projection';
import { useErrorMessage } from '../../i18n/useErrorMessage';
import { useAccount, useOpenOrders } from '../../store/portfolio';
import { MIN_TAP_SIZE } from '../../theme';
import AlertLine from './AlertLine';
import { readProjection } from './animatedProjection';
import { useCurrentTile, usePaneScale } from './chartContexts';
import FloatingNotice from './FloatingNotice';
import OrderLine from './OrderLine';
import PositionLine from './PositionLine';

type Props = { contract: Contract };

/** Keeps each label clear of the tap target of its neighbour. */
const LABEL_GAP = 32;

/** The user's position, open orders and price alerts in `contract`. A child of `CandleChart`. */
export default function PriceLines({ contract }: Props): ReactElement {
  const { t } = useTranslation('common');
  const getErrorMessage = useErrorMessage();
  const [amendError, setAmendError] = useState<unknown>(null);
  const { symbol } = contract;
  const position = useAccount().data?.exposures[symbol];
  const orders = useOpenOrders().data ?? [];
  const alerts = useAlerts().data ?? [];
  const tile = useCurrentTile();
  const lines = listPriceLines(symbol, { position, orders, alerts }).filter(line =>
    isPriceLineShown(tile, line.price),
  );

  const { y, height, insetTop } = usePaneScale();
  const prices = lines.map(line => line.price);
  const labelPositions = useDerivedValue(() => {
    const positions = prices.map(price => projectValue(readProjection(y), price));
    return separateLabels(positions, insetTop, height - MIN_TAP_SIZE / 2, LABEL_GAP);
  });

  return (
    <>
      {lines.map((line, labelIndex) => {
        const lineProps = { contract, price: line.price, labelPositions, labelIndex };
        if (line.kind === 'position') {
          return <PositionLine key={line.key} position={line.position} {...lineProps} />;
        }
        return line.kind === 'order' ? (
          <OrderLine
            key={line.key}
            order={line.order}
            onErrorChange={setAmendError}
            {...lineProps}
          />
        ) : (
          <AlertLine key={line.key} {...lineProps} />
        );
      })}
      {amendError ? (
        <FloatingNotice
          message={getErrorMessage(amendError)}
          action={{ label: t('dismiss'), onPress: () => setAmendError(null) }}
        />
      ) : null}
    </>
  );
}
