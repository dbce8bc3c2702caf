import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type AccentTone, spacing } from '../../theme';
import AppText from '../common/AppText';
import IconDisc from '../common/IconDisc';

type Props = { icon: LucideIcon; title: string; text: string; tone?: AccentTone };

/** The body of a screen that says one thing. */
export default function CenteredMessage({ icon, title, text, tone }: Props): ReactElement {
  return (
    <View style={styles.message}>
      <IconDisc glyph={icon} size={80} tone={tone} />
      <AppText role="heading" variant="title" align="center" style={styles.title}>
        {title}
      </AppText>
      <AppText tone="secondary" align="center">
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  message: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  title: { marginTop: spacing.md },
});
