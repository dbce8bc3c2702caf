import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { GlossaryTerm } from '../../i18n/messages/glossary';
import type { TextVariant, Tone } from '../../theme';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Row from '../common/Row';
import TermButton from '../common/TermButton';

type Props = {
  label: string;
  value: string;
  tone?: Tone;
  variant?: TextVariant;
  align?: 'right';
  /** Makes the figure open the explanation of this term. */
  term?: GlossaryTerm;
  testID?: string;
};

/** A figure under its label. */
export default function Figure({
  label,
  value,
  variant = 'label',
  align,
  term,
  ...valueProps
}: Props): ReactElement {
  const { t } = useTranslation('glossary');
  const content = (
    <>
      <Row gap="xs" style={align ? styles.rightAligned : null}>
        <AppText variant="micro" tone="secondary" align={align} style={styles.shrinking}>
          {label}
        </AppText>
        {term ? <Icon glyph={Info} size={13} tone="faint" /> : null}
      </Row>
      <AppText variant={variant} weight="semibold" align={align} {...valueProps}>
        {value}
      </AppText>
    </>
  );
  return term ? (
    <TermButton
      term={term}
      accessibilityHint={t('explain', { term: label })}
      style={styles.shrinking}
    >
      {content}
    </TermButton>
  ) : (
    <View accessible style={styles.shrinking}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  shrinking: { flexShrink: 1 },
  rightAligned: { justifyContent: 'flex-end' },
});
