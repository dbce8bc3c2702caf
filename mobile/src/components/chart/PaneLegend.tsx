import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import type { LegendEntry, Pane, PaneId } from '../../chart/panes';
import { formatIndicatorValue } from '../../chart/valueAxis';
import { spacing } from '../../theme';
import AppText from '../common/AppText';
import { useChartFormat, useChartReadout, usePaneScale } from './chartContexts';

type Props = { pane: Pane };

/** Shows each indicator's value at the crosshair, or else at the live bar. */
function PaneLegend({ pane }: Props): ReactElement {
  const { plotWidth } = usePaneScale();
  return (
    <View style={[styles.legend, { width: plotWidth }]}>
      <AppText variant="micro">
        {pane.legend.map(entry => (
          <Text key={entry.label} style={{ color: entry.color }}>
            <EntryText paneId={pane.id} entry={entry} />
          </Text>
        ))}
      </AppText>
    </View>
  );
}

export default memo(PaneLegend);

function EntryText({ paneId, entry }: { paneId: PaneId; entry: LegendEntry }): string {
  const { tickSize, locale } = useChartFormat();
  const { bars, crosshairIndex } = useChartReadout();
  const value = entry.getValue(bars, crosshairIndex ?? bars.lastIndex);
  return `${entry.label}\u00a0${formatIndicatorValue(paneId, value, tickSize, locale)}   `;
}

const styles = StyleSheet.create({
  legend: { position: 'absolute', top: spacing.xs, paddingLeft: spacing.sm, pointerEvents: 'none' },
});
