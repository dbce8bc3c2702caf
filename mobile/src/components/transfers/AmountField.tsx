import { formatAmountEdit, formatVndInWords, MAX_TRANSFER_VND, parseVndAmount } from '@phusa/core';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters';
import { spacing } from '../../theme';
import AppText from '../common/AppText';
import Row from '../common/Row';
import TextField, { type TextFieldProps } from '../common/TextField';

type Props = Pick<TextFieldProps, 'label' | 'hint' | 'error' | 'trailing'> & {
  /** The field's text. Read it with `parseVndAmount`. */
  value: string;
  onChange: (text: string) => void;
};

/** A đồng amount, grouped as it is typed and echoed in words. `hint` shows while it is empty. */
export default function AmountField({
  label,
  value,
  onChange,
  hint,
  error,
  trailing,
}: Props): ReactElement {
  const { t } = useTranslation('transfers');
  const { locale } = useFormatters();
  const previousEdit = useRef({ rawText: value, text: value });
  const isAllSelected = useRef(false);
  const { amountVnd, problem } = parseVndAmount(value);
  const formatError =
    problem === null || problem === 'Empty'
      ? undefined
      : t(`amountProblems.${problem}`, { maxVnd: MAX_TRANSFER_VND });

  function handleChangeText(rawText: string): void {
    const previousRawText =
      previousEdit.current.text === value ? previousEdit.current.rawText : value;
    const text = formatAmountEdit(
      { previousText: value, previousRawText, rawText, isReplacement: isAllSelected.current },
      locale,
    );
    previousEdit.current = { rawText, text };
    isAllSelected.current = false;
    onChange(text);
  }

  return (
    <TextField
      label={label}
      value={value}
      inputMode="numeric"
      enterKeyHint="done"
      autoComplete="off"
      autoCorrect={false}
      placeholder="0"
      hint={amountVnd === null ? hint : formatVndInWords(amountVnd, locale)}
      error={formatError ?? error}
      onChangeText={handleChangeText}
      onSelectionChange={({ nativeEvent: { selection } }) => {
        isAllSelected.current = value !== '' && selection.end - selection.start === value.length;
      }}
      style={styles.input}
      trailing={
        <Row gap="xs" style={styles.trailing}>
          <AppText tone="secondary">₫</AppText>
          {trailing}
        </Row>
      }
    />
  );
}

const styles = StyleSheet.create({
  input: { paddingRight: 0 },
  trailing: { paddingRight: spacing.md },
});
