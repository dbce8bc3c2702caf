import { type Side, SIDES } from '@phusa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../theme';
import AppText from '../common/AppText';
import Touchable from '../common/Touchable';

type Props = { value: Side; onChange: (side: Side) => void };

export default function SideSwitch({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation(['ticket', 'common']);
  return (
    <View role="radiogroup" aria-label={t('side')} style={styles.track}>
      {SIDES.map(side => (
        <Touchable
          key={side}
          role="radio"
          aria-checked={side === value}
          onPress={() => onChange(side)}
          style={[styles.option, side === value ? styles[side] : null]}
        >
          <AppText variant="button" tone={side === value ? 'onFill' : 'secondary'} align="center">
            {t(`common:sides.${side}`)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radii.card, backgroundColor: colors.recess },
  option: { flex: 1, borderRadius: radii.card },
  Buy: { backgroundColor: colors.up },
  Sell: { backgroundColor: colors.down },
});
