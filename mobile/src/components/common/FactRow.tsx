import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { GlossaryTerm } from '../../i18n/messages/glossary';
import { colors, MIN_TAP_SIZE, spacing, type Tone } from '../../theme';
import AppText from './AppText';
import Row from './Row';
import TermLabel from './TermLabel';

type Props = {
  label: string;
  /** Text, or a component that renders text and follows a live value. */
  value: ReactNode;
  tone?: Tone;
  /** Makes the label open the explanation of this term. */
  term?: GlossaryTerm;
  testID?: string;
};

export default function FactRow({ label, value, tone, term, testID }: Props): ReactElement {
  return (
    <Row isSpread gap="md" style={styles.row}>
      {term ? (
        <TermLabel term={term} label={label} />
      ) : (
        <AppText variant="caption" tone="secondary" style={styles.text}>
          {label}
        </AppText>
      )}
      <AppText
        variant="label"
        weight="semibold"
        tone={tone}
        align="right"
        testID={testID}
        style={[styles.text, styles.value]}
      >
        {value}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TAP_SIZE,
    flexWrap: 'wrap',
    alignContent: 'center',
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  text: { flexShrink: 1, paddingVertical: spacing.xs },
  value: { flexGrow: 1 },
});
