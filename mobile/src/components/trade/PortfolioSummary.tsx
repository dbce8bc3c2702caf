import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters';
import { useIsOnline } from '../../store/network';
import { useAccount, useLiveValuation } from '../../store/portfolio';
import { getSignTone, tints } from '../../theme';
import Button from '../common/Button';
import Card from '../common/Card';
import Row from '../common/Row';
import Figure from './Figure';

type Props = { onCloseAll: () => void };

export default function PortfolioSummary({ onCloseAll }: Props): ReactElement {
  const { t } = useTranslation(['trade', 'glossary']);
  const { formatPercent, formatVnd } = useFormatters();
  const account = useAccount().data;
  const valuation = useLiveValuation();
  const isOnline = useIsOnline();
  const pnlVnd = account && valuation ? valuation.equityVnd - account.balanceVnd : null;
  const marginRatio = valuation?.marginRatio ?? null;
  return (
    <Card gap="sm" style={styles.card}>
      <Row isSpread isWrapping>
        <Figure
          variant="header"
          label={t('position.openPnl')}
          value={formatVnd(pnlVnd, { isSigned: true })}
          tone={getSignTone(pnlVnd)}
        />
        <Button
          kind="link"
          label={t('closeAll.action')}
          isDisabled={!isOnline}
          onPress={onCloseAll}
        />
      </Row>
      <Row isSpread isWrapping>
        <Figure
          term="freeMargin"
          label={t('glossary:terms.freeMargin.title')}
          value={formatVnd(valuation?.freeMarginVnd ?? null)}
        />
        <Figure
          align="right"
          term="marginRatio"
          label={t('glossary:terms.marginRatio.title')}
          value={formatPercent(marginRatio === null ? null : marginRatio * 100, { decimals: 1 })}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderColor: tints.gold.borderColor },
});
