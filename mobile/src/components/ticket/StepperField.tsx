import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import IconButton from '../common/IconButton';
import TextField, { type TextFieldProps } from '../common/TextField';

/** The props that every numeric field shares. `value` is the text as typed. */
export type NumericFieldProps = {
  label: string;
  value: string;
  onChange: (text: string) => void;
  hint?: string;
  error?: string;
  placeholder?: string;
};

type Props = TextFieldProps & { onStep: (step: 1 | -1) => void };

export default function StepperField({ label, onStep, ...fieldProps }: Props): ReactElement {
  const { t } = useTranslation('ticket');
  return (
    <TextField
      label={label}
      autoCorrect={false}
      selectTextOnFocus
      enterKeyHint="done"
      style={styles.input}
      leading={
        <IconButton
          icon={Minus}
          tone="secondary"
          label={t('field.decrease', { label })}
          onPress={() => onStep(-1)}
        />
      }
      trailing={
        <IconButton
          icon={Plus}
          tone="secondary"
          label={t('field.increase', { label })}
          onPress={() => onStep(1)}
        />
      }
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { paddingHorizontal: 0, textAlign: 'center' },
});
