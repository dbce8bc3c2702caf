import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ChartLayout } from '../../chart/layout';
import { MIN_TAP_SIZE, radii, tints } from '../../theme';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';

type Props = { layout: ChartLayout; onPress: () => void };

export default function BackToLiveButton({ layout, onPress }: Props): ReactElement {
  const { t } = useTranslation('chart');
  const position = { left: layout.plotWidth - MIN_TAP_SIZE, top: layout.plotHeight - MIN_TAP_SIZE };
  return (
    <Touchable aria-label={t('backToLive')} onPress={onPress} style={[styles.button, position]}>
      <View style={styles.disc}>
        <Icon glyph={ChevronsRight} tone="main" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', alignItems: 'center' },
  disc: { padding: 6, borderRadius: radii.round, borderWidth: 1, ...tints.secondary },
});
