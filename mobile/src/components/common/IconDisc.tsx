import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, tints } from '../../theme';
import Icon from './Icon';

type Props = { glyph: LucideIcon; size?: number; tone?: keyof typeof tints };

export default function IconDisc({ glyph, size = 38, tone = 'gold' }: Props): ReactElement {
  return (
    <View style={[styles.disc, tints[tone], { width: size, height: size }]}>
      <Icon glyph={glyph} size={Math.round(size * 0.48)} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
});
