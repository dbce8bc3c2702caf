import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { GlossaryTerm } from '../../i18n/messages/glossary';
import { useLiveValuation } from '../../store/portfolio';
import { colors, MAX_FONT_SCALE, radii, spacing, textStyles, tints, type Tone } from '../../theme';
import AppText from '../common/AppText';
import Card from '../common/Card';
import IconButton from '../common/IconButton';
import Row from '../common/Row';
import TermLabel from '../common/TermLabel';
import { useAmountMask } from './useAmountMask';
import { useMarginRatioFigure } from './useMarginRatioFigure';

type TileProps = { term: GlossaryTerm; value: string; tone: Tone };

/** The page gutter and the card's padding, on both sides. */
const FIGURE_INSET = 4 * spacing.lg;

/** The mean width of a character in a grouped amount, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.56;

export default function BalanceCard(): ReactElement {
  const { t } = useTranslation('account');
  const { width } = useWindowDimensions();
  const { isMasked, toggleMask, formatMaskedVnd } = useAmountMask();
  const valuation = useLiveValuation();
  const marginRatio = useMarginRatioFigure(valuation?.marginRatio ?? null);
  const equity = formatMaskedVnd(valuation?.equityVnd ?? null);
  const fittingFontSize =
    (width - FIGURE_INSET) / (equity.length * CHARACTER_WIDTH_RATIO * MAX_FONT_SCALE);
  const fontSize = Math.min(textStyles.display.fontSize, Math.floor(fittingFontSize));

  return (
    <Card style={styles.card}>
      <Row isSpread style={styles.header}>
        <TermLabel term="equity" />
        <IconButton
          icon={isMasked ? EyeOff : Eye}
          tone="secondary"
          label={t(isMasked ? 'showAmounts' : 'hideAmounts')}
          onPress={toggleMask}
        />
      </Row>
      <AppText variant="display" testID="account-equity" style={{ fontSize }}>
        {equity}
      </AppText>
      <View style={styles.tiles}>
        <Tile
          term="freeMargin"
          value={formatMaskedVnd(valuation?.freeMarginVnd ?? null)}
          tone={valuation && valuation.freeMarginVnd < 0 ? 'down' : 'gold'}
        />
        <Tile term="marginRatio" {...marginRatio} />
      </View>
    </Card>
  );
}

function Tile({ term, value, tone }: TileProps): ReactElement {
  return (
    <View style={styles.tile}>
      <TermLabel term={term} />
      <AppText variant="button" tone={tone} testID={`account-${term}`} style={styles.tileValue}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, paddingTop: spacing.xs, borderColor: tints.gold.borderColor },
  header: { marginRight: -spacing.md },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.md },
  tile: {
    flexGrow: 1,
    minWidth: '40%',
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.control,
  },
  // The value sits inside the label's tap target, and lets touches through to it.
  tileValue: { marginTop: -spacing.md, pointerEvents: 'none' },
});
