import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import AppText from './AppText';
import Row from './Row';

type Props = ViewProps & { title?: string; action?: ReactNode; gap?: keyof typeof spacing };

export default function Card({
  title,
  action,
  gap,
  style,
  children,
  ...viewProps
}: Props): ReactElement {
  return (
    <View style={[styles.card, gap ? { gap: spacing[gap] } : null, style]} {...viewProps}>
      {title ? (
        <Row isSpread style={gap ? null : styles.header}>
          <AppText role="heading" weight="semibold" style={styles.title}>
            {title}
          </AppText>
          {action}
        </Row>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.panel,
  },
  header: { marginBottom: spacing.xs },
  title: { flexShrink: 1 },
});
