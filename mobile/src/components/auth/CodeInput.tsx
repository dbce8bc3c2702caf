import { OTP_LENGTH } from '@phusa/core';
import { type ReactElement, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, radii } from '../../theme';
import AppText from '../common/AppText';
import Row from '../common/Row';

type Props = {
  label: string;
  value: string;
  onChange: (digits: string) => void;
  isInvalid: boolean;
  isDisabled: boolean;
};

/** One box per digit, under a single transparent input so that paste and SMS autofill work. */
export default function CodeInput({
  label,
  value,
  onChange,
  isInvalid,
  isDisabled,
}: Props): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused && !isDisabled ? value.length : null;
  return (
    <View>
      <Row aria-hidden style={isDisabled ? styles.disabled : null}>
        {Array.from({ length: OTP_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              isInvalid ? styles.invalid : null,
              index === activeIndex ? styles.active : null,
            ]}
          >
            <AppText variant="title">{value[index]}</AppText>
          </View>
        ))}
      </Row>
      <TextInput
        aria-label={label}
        value={value}
        onChangeText={text => onChange(text.replace(/\D/g, '').slice(0, OTP_LENGTH))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        readOnly={isDisabled}
        autoFocus
        caretHidden
        autoComplete="one-time-code"
        inputMode="numeric"
        keyboardAppearance="dark"
        selectionColor="transparent"
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.control,
  },
  active: { borderColor: colors.gold },
  invalid: { borderColor: colors.down },
  disabled: { opacity: 0.55 },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: 'transparent' },
});
