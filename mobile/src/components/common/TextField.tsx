import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { colors, fonts, MAX_FONT_SCALE, MIN_TAP_SIZE, radii, spacing } from '../../theme';
import AppText from './AppText';
import FieldError from './FieldError';

export type TextFieldProps = TextInputProps & {
  label: string;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  /** Controls inside the border, before and after the text. */
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
};

export default function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  leading,
  trailing,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation('common');
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      {isLabelHidden ? null : (
        <AppText variant="label" weight="semibold">
          {label}
        </AppText>
      )}
      <View
        style={[styles.control, isFocused ? styles.focused : null, error ? styles.invalid : null]}
      >
        {leading}
        <TextInput
          aria-label={label}
          // iOS number pads have no return key. This adds one above them.
          inputAccessoryViewButtonLabel={t('done')}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.faint}
          selectionColor={colors.gold}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, style]}
          {...inputProps}
        />
        {trailing}
      </View>
      <FieldError message={error} />
      {hint && !error ? (
        <AppText variant="caption" tone="secondary">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.control,
  },
  focused: { borderColor: colors.gold },
  invalid: { borderColor: colors.down },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TAP_SIZE,
    paddingHorizontal: spacing.md,
    paddingVertical: 0,
    color: colors.main,
    fontFamily: fonts.medium,
    fontSize: 15,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
