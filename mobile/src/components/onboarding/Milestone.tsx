import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, tints } from '../../theme';
import AppText from '../common/AppText';
import Icon from '../common/Icon';

type Props = {
  number: number;
  title: string;
  /** Given for the current milestone only. */
  hint?: string;
  isDone: boolean;
  isLast: boolean;
};

export default function Milestone({ number, title, hint, isDone, isLast }: Props): ReactElement {
  const { t } = useTranslation('onboarding');
  const tone = hint ? 'gold' : 'secondary';
  return (
    <View style={styles.milestone}>
      <View aria-hidden style={styles.rail}>
        <View style={[styles.marker, tints[isDone ? 'up' : tone]]}>
          {isDone ? (
            <Icon glyph={Check} size={14} tone="up" />
          ) : (
            <AppText variant="micro" weight="semibold" tone={tone}>
              {number}
            </AppText>
          )}
        </View>
        {isLast ? null : <View style={styles.connector} />}
      </View>
      <View style={[styles.text, isLast ? null : styles.spaced]}>
        <AppText
          aria-label={isDone ? t('milestones.completed', { title }) : undefined}
          weight={hint ? 'semibold' : 'regular'}
          tone={hint ? 'main' : 'secondary'}
        >
          {title}
        </AppText>
        {hint ? (
          <AppText variant="caption" tone="secondary">
            {hint}
          </AppText>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  milestone: { flexDirection: 'row', gap: spacing.md },
  rail: { alignItems: 'center' },
  marker: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 1,
  },
  connector: { flex: 1, width: 1, backgroundColor: colors.border },
  text: { flex: 1, paddingTop: 2 },
  spaced: { paddingBottom: spacing.md },
});
