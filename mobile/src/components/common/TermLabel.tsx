import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { GlossaryTerm } from '../../i18n/messages/glossary';
import { spacing } from '../../theme';
import AppText from './AppText';
import Icon from './Icon';
import TermButton from './TermButton';

type Props = { term: GlossaryTerm; label?: string };

/** A trading term that explains itself in plain words when tapped. */
export default function TermLabel({ term, label }: Props): ReactElement {
  const { t } = useTranslation('glossary');
  const title = t(`terms.${term}.title`);
  return (
    <TermButton
      term={term}
      aria-label={t('explain', { term: label ?? title })}

      style={styles.button}
    >
      <AppText variant="caption" tone="secondary" style={styles.label}>
        {label ?? title}
      </AppText>
      <Icon glyph={Info} size={13} tone="faint" />
    </TermButton>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: spacing.xs,
  },
  label: { flexShrink: 1 },
});
