import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, tints } from '../../theme';
import AppText from './AppText';
import Button from './Button';
import Row from './Row';
import { useAnnouncement } from './useAnnouncement';

type Props = {
  message: string;
  title?: string;
  tone?: keyof typeof tints;
  action?: { label: string; onPress: () => void };
};

export default function Notice({ message, title, tone = 'gold', action }: Props): ReactElement {
  // The title is preferred, because a message can hold a figure that changes on every tick.
  useAnnouncement(tone === 'down' || tone === 'up' ? (title ?? message) : undefined);
  return (
    <Row style={[styles.notice, tints[tone]]}>
      <View role={tone === 'down' ? 'alert' : undefined} aria-live="polite" style={styles.text}>
        {title ? (
          <AppText variant="label" weight="semibold" tone={tone}>
            {title}
          </AppText>
        ) : null}
        <AppText variant="caption" tone={title ? 'main' : tone}>
          {message}
        </AppText>
      </View>
      {action ? <Button kind="link" {...action} style={styles.action} /> : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.md, borderRadius: radii.card, borderWidth: 1 },
  text: { flex: 1, paddingVertical: spacing.sm },
  action: { maxWidth: '40%' },
});
