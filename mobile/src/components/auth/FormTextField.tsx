import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import TextField, { type TextFieldProps } from '../common/TextField';
import { useFieldErrorMessage } from './useFieldErrorMessage';

type Props = TextFieldProps & {
  name: string;
  /** Shows a long value on several lines. The return key still submits. */
  isWrapping?: boolean;
};

/** A text field bound to the field `name` of the enclosing `FormProvider`. */
export default function FormTextField({ name, isWrapping, ...fieldProps }: Props): ReactElement {
  const { field, fieldState } = useController({ name });
  const wrappingProps = {
    multiline: true,
    submitBehavior: 'blurAndSubmit',
    style: styles.wrapping,
  } as const;
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={useFieldErrorMessage(fieldState.error)}
      autoCorrect={false}
      {...(isWrapping ? wrappingProps : null)}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  wrapping: { paddingTop: spacing.md, paddingBottom: spacing.md },
});
