import { findBank } from '@phusa/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, tints } from '../../theme';
import AppText from '../common/AppText';

type Props = { bankCode: string };

export default function BankBadge({ bankCode }: Props): ReactElement {
  return (
    <View aria-hidden style={[styles.badge, tints.secondary]}>
      <AppText variant="micro" weight="bold" maxFontSizeMultiplier={1}>
        {findBank(bankCode)?.abbreviation.slice(0, 3)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    borderWidth: 1,
  },
});
