import { CONSENT_VERSION } from '@phusa/core';
import Check from 'lucide-react-native/icons/check';
import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { useFieldErrorMessage } from '../auth/useFieldErrorMessage';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Card from '../common/Card';
import FieldError from '../common/FieldError';
import Icon from '../common/Icon';
import Sheet from '../common/Sheet';
import Touchable from '../common/Touchable';

type Props = { name: 'acceptsDataUse' | 'acceptsRisk' };

const BOX_SIZE = 22;

/** An unticked checkbox with its summary, and a link to the full text. */
export default function ConsentField({ name }: Props): ReactElement {
  const { t } = useTranslation('onboarding');
  const { field, fieldState } = useController({ name });
  const errorMessage = useFieldErrorMessage(fieldState.error);
  const [isTextOpen, setIsTextOpen] = useState(false);
  return (
    <Card style={[styles.card, errorMessage ? styles.invalid : null]}>
      <Touchable
        role="checkbox"
        aria-checked={field.value}
        onPress={() => field.onChange(!field.value)}
        style={styles.checkbox}
      >
        <View style={[styles.box, field.value ? styles.checked : null]}>
          {field.value ? <Icon glyph={Check} size={16} tone="onFill" /> : null}
        </View>
        <AppText variant="label" weight="regular" style={styles.summary}>
          {t(`${name}.summary`)}
        </AppText>
      </Touchable>
      <View style={styles.details}>
        <FieldError message={errorMessage} />
        <Button
          kind="link"
          label={t(`${name}.read`)}
          onPress={() => setIsTextOpen(true)}
          style={styles.link}
        />
      </View>
      {isTextOpen ? (
        <Sheet title={t(`${name}.title`)} onClose={() => setIsTextOpen(false)}>
          {t(`${name}.sections`, { returnObjects: true }).map(({ heading, text }) => (
            <View key={heading}>
              <AppText weight="semibold">{heading}</AppText>
              <AppText tone="secondary">{text}</AppText>
            </View>
          ))}
          <AppText variant="caption" tone="faint">
            {t('consentVersion', { version: CONSENT_VERSION })}
          </AppText>
        </Sheet>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 0 },
  invalid: { borderColor: colors.down },
  checkbox: { flexDirection: 'row', gap: spacing.md },
  box: {
    width: BOX_SIZE,
    height: BOX_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.badge,
    borderWidth: 1.5,
    borderColor: colors.faint,
  },
  checked: { borderColor: colors.gold, backgroundColor: colors.gold },
  summary: { flex: 1 },
  details: { alignItems: 'flex-start', paddingLeft: BOX_SIZE + spacing.md },
  link: { paddingHorizontal: 0 },
});
