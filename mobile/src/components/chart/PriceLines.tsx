import type { Contract } from '@phusa/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDerivedValue } from 'react-native-reanimated';
import { useAlerts } from '../../api/alerts';
import {
  isPriceLineShown,
  listPriceLines,
  separateAxisTags,
  separateLabels,
} from '../../chart/priceLines';
import { projectValue } from '../../chart/projection';
import { useErrorMessage } from '../../i18n/useErrorMessage';
import { useAccount, useOpenOrders } from '../../store/portfolio';
import { MIN_TAP_SIZE } from '../../theme';
import AlertLine from './AlertLine';
import { readProjection } from './animatedProjection';
import { useAnimatedLastPrice, useCurrentTile, usePaneScale } from './chartContexts';
import FloatingNotice from './FloatingNotice';
import OrderLine from './OrderLine';
import PositionLine from './PositionLine';

type Props = { contract: Contract };

/** Keeps each label clear of the tap target of its neighbour. */
const LABEL_GAP = 32;

/** The height of an `AxisTag` and one point of space, at a font scale of 1. */
const AXIS_TAG_GAP = 18;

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
  const lastPrice = useAnimatedLastPrice();
  const axisTagGap = AXIS_TAG_GAP * tile.inputs.layout.fontScale;
  const positions = useDerivedValue(() => {
    const projection = readProjection(y);
    const lineYs = prices.map(price => projectValue(projection, price));
    const lastPriceY = projectValue(projection, lastPrice.get());
    const labelYs = separateLabels(lineYs, insetTop, height - MIN_TAP_SIZE / 2, LABEL_GAP);
    const axisTagYs = separateAxisTags(lineYs, lastPriceY, height, axisTagGap);
    return labelYs.map((labelY, index) => ({ labelY, axisTagY: axisTagYs[index] }));
  });

  return (
    <>
      {lines.map((line, lineIndex) => {
        const lineProps = { contract, price: line.price, positions, lineIndex };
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
