import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BOLLINGER_NAME, MACD_NAME, RSI_NAME } from '../../chart/panes';
import {
  AVERAGE_COLORS,
  getAverageName,
  type IndicatorSettings,
  type MovingAverage,
} from '../../chart/settings';
import { colors, radii, spacing, tints } from '../../theme';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Row from '../common/Row';
import Sheet from '../common/Sheet';
import SwitchRow from '../common/SwitchRow';
import Touchable from '../common/Touchable';
import AverageForm from './AverageForm';

type Props = {
  indicators: IndicatorSettings;
  onChange: (indicators: IndicatorSettings) => void;
  onClose: () => void;
};

const SWITCHES = [
  { setting: 'hasBollinger', name: BOLLINGER_NAME },
  { setting: 'hasRsi', name: RSI_NAME },
  { setting: 'hasMacd', name: MACD_NAME },
] as const;

export default function IndicatorSheet({ indicators, onChange, onClose }: Props): ReactElement {
  const { t } = useTranslation('chart');
  const { averages } = indicators;
  const setAverages = (nextAverages: MovingAverage[]): void =>
    onChange({ ...indicators, averages: nextAverages });
  return (
    <Sheet title={t('indicators.title')} onClose={onClose}>
      <View style={styles.switches}>
        {SWITCHES.map(({ setting, name }) => (
          <SwitchRow
            key={setting}
            label={name}
            hint={t(`indicators.${setting}`)}
            value={indicators[setting]}
            onChange={isOn => onChange({ ...indicators, [setting]: isOn })}
          />
        ))}
      </View>
      <View>
        <AppText role="heading">{t('averages.title')}</AppText>
        <AppText variant="caption" tone="secondary">
          {t('averages.hint')}
        </AppText>
      </View>
      <Row isWrapping style={styles.averages}>
        {averages.map((average, index) => (
          <Touchable
            key={getAverageName(average)}
            aria-label={t('averages.remove', { name: getAverageName(average) })}
            onPress={() => setAverages(averages.filter(other => other !== average))}
            style={styles.average}
          >
            <AppText variant="label" style={{ color: AVERAGE_COLORS[index] }}>
              {getAverageName(average)}
            </AppText>
            <Icon glyph={X} size={14} />
          </Touchable>
        ))}
      </Row>
      {averages.length < AVERAGE_COLORS.length ? (
        <AverageForm averages={averages} onAdd={average => setAverages([...averages, average])} />
      ) : (
        <AppText variant="caption" tone="secondary">
          {t('averages.limit', { limit: AVERAGE_COLORS.length })}
        </AppText>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  switches: { paddingBottom: spacing.sm, borderBottomWidth: 1, borderBottomColor: colors.hairline },
  averages: { rowGap: spacing.sm },
  average: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
    ...tints.secondary,
  },
});
