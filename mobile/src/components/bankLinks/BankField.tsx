import { getBankName } from '@phusa/core';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { useFieldErrorMessage } from '../auth/useFieldErrorMessage';
import AppText from '../common/AppText';
import FieldError from '../common/FieldError';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';
import BankPickerSheet from './BankPickerSheet';

/** The `bankCode` field of the enclosing `FormProvider`. */
export default function BankField(): ReactElement {
  const { t } = useTranslation('onboarding');
  const { field, fieldState } = useController({ name: 'bankCode' });
  const errorMessage = useFieldErrorMessage(fieldState.error);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const valueText = field.value ? getBankName(field.value) : t('bank.choose');

  function selectBank(bankCode: string): void {
    field.onChange(bankCode);
    setIsPickerOpen(false);
  }

  return (
    <View style={styles.field}>
      <AppText variant="label" weight="semibold">
        {t('bank.bank')}
      </AppText>
      <Touchable
        aria-label={`${t('bank.bank')}: ${valueText}`}
        onPress={() => setIsPickerOpen(true)}
        style={[styles.control, errorMessage ? styles.invalid : null]}
      >
        <AppText variant="price" tone={field.value ? 'main' : 'faint'} style={styles.value}>
          {valueText}
        </AppText>
        <Icon glyph={ChevronDown} />
      </Touchable>
      <FieldError message={errorMessage} />
      {isPickerOpen ? (
        <BankPickerSheet onSelect={selectBank} onClose={() => setIsPickerOpen(false)} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 46,
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.control,
  },
  invalid: { borderColor: colors.down },
  value: { flex: 1 },
});
