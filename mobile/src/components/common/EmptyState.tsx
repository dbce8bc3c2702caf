import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import AppText from './AppText';
import Button from './Button';
import Card from './Card';
import IconDisc from './IconDisc';

type Props = {
  icon: LucideIcon;
  title: string;
  hint: string;
  action?: { label: string; onPress: () => void };
};

export default function EmptyState({ icon, title, hint, action }: Props): ReactElement {
  return (
    <Card gap="sm" style={styles.card}>
      <IconDisc glyph={icon} size={44} />
      <AppText weight="semibold" align="center">
        {title}
      </AppText>
      <AppText variant="caption" tone="secondary" align="center">
        {hint}
      </AppText>
      {action ? <Button kind="secondary" isCompact {...action} /> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', padding: spacing.xl },
});
