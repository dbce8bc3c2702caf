import Info from 'lucide-react-native/icons/info';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { GlossaryTerm } from '../../i18n/messages/glossary';
import { spacing } from '../../theme';
import AppText from './AppText';
import Icon from './Icon';
import Sheet from './Sheet';
import Touchable from './Touchable';

type Props = { term: GlossaryTerm; label?: string };

/** A trading term that explains itself in plain words when tapped. */
export default function TermLabel({ term, label }: Props): ReactElement {
  const { t } = useTranslation('glossary');
  const [isOpen, setIsOpen] = useState(false);
  const title = t(`terms.${term}.title`);
  return (
    <>
      <Touchable
        aria-label={t('explain', { term: label ?? title })}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <AppText variant="caption" tone="secondary" style={styles.label}>
          {label ?? title}
        </AppText>
        <Icon glyph={Info} size={13} tone="faint" />
      </Touchable>
      {isOpen ? (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <AppText tone="secondary">{t(`terms.${term}.text`)}</AppText>
        </Sheet>
      ) : null}
    </>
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
