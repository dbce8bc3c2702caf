import { PIN_LENGTH } from '@phusa/core';
import Delete from 'lucide-react-native/icons/delete';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Row from '../common/Row';
import Touchable from '../common/Touchable';
import { useAnnouncement } from '../common/useAnnouncement';

type Props = {
  prompt: string;
  hint?: string;
  /** Replaces the hint. */
  error?: string;
  /** Called with the last digit. The pad is cleared when the promise settles. */
  onComplete: (pin: string) => Promise<void>;
  /** Shows the biometrics key. */
  onPressBiometrics?: () => void;
};

const DIGIT_ROWS = ['123', '456', '789'];

export default function PinPad({
  prompt,
  hint,
  error,
  onComplete,
  onPressBiometrics,
}: Props): ReactElement {
  const { t } = useTranslation('auth');
  const [digits, setDigits] = useState('');
  const [hasStorageFailed, setHasStorageFailed] = useState(false);
  const shownError = hasStorageFailed ? t('pin.storageFailed') : error;
  useAnnouncement(shownError ?? prompt);

  function changeDigits(nextDigits: string): void {
    if (digits.length === PIN_LENGTH) {
      return;
    }
    setDigits(nextDigits);
    setHasStorageFailed(false);
    if (nextDigits.length === PIN_LENGTH) {
      onComplete(nextDigits)
        .catch(() => setHasStorageFailed(true))
        .finally(() => setDigits(''));
    }
  }

  function renderDigitKey(digit: string): ReactElement {
    return (
      <Touchable
        key={digit}
        onPress={() => changeDigits(digits + digit)}
        style={[styles.key, styles.digitKey]}
      >
        <AppText variant="title" weight="medium">
          {digit}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View style={styles.pad}>
      <View style={styles.entry}>
        <AppText variant="section" align="center">
          {prompt}
        </AppText>
        <Row
          accessible
          role="img"
          aria-label={t('pin.progress', { entered: digits.length, total: PIN_LENGTH })}
          gap="lg"
        >
          {Array.from({ length: PIN_LENGTH }, (_, index) => (
            <View key={index} style={[styles.dot, index < digits.length ? styles.filled : null]} />
          ))}
        </Row>
        <AppText
          variant="caption"
          tone={shownError ? 'down' : 'secondary'}
          role={shownError ? 'alert' : undefined}
          align="center"
          style={styles.message}
        >
          {shownError ?? hint}
        </AppText>
      </View>
      <View testID="pin-pad" style={styles.keys}>
        {DIGIT_ROWS.map(row => (
          <View key={row} style={styles.keyRow}>
            {[...row].map(renderDigitKey)}
          </View>
        ))}
        <View style={styles.keyRow}>
          {onPressBiometrics ? (
            <Touchable
              aria-label={t('biometrics.use')}
              onPress={onPressBiometrics}
              style={styles.key}
            >
              <Icon glyph={ScanFace} size={24} tone="gold" />
            </Touchable>
          ) : (
            <View style={styles.key} />
          )}
          {renderDigitKey('0')}
          <Touchable
            aria-label={t('pin.delete')}
            onPress={() => changeDigits(digits.slice(0, -1))}
            style={styles.key}
          >
            <Icon glyph={Delete} size={22} />
          </Touchable>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { flexGrow: 1, alignSelf: 'center', width: '100%', maxWidth: 400 },
  entry: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.lg },
  dot: {
    width: 14,
    height: 14,
    borderRadius: radii.round,
    borderWidth: 1.5,
    borderColor: colors.faint,
  },
  filled: { borderColor: colors.gold, backgroundColor: colors.gold },
  message: { minHeight: 44 },
  keys: { flexGrow: 1, maxHeight: 264, gap: spacing.sm },
  keyRow: { flexGrow: 1, flexDirection: 'row', gap: spacing.sm },
  key: { flex: 1, alignItems: 'center' },
  digitKey: { borderRadius: radii.list, backgroundColor: colors.panel },
});
