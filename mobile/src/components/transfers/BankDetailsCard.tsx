import { type DepositInfo, getBankName } from '@phusa/core';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../store/platform';
import { colors, radii, spacing } from '../../theme';
import AppText from '../common/AppText';
import Card from '../common/Card';
import FactRow from '../common/FactRow';
import IconButton from '../common/IconButton';
import Row from '../common/Row';

type Props = { depositInfo: DepositInfo };

const COPYABLE_FIELDS = ['accountNumber', 'memoCode'] as const;

export default function BankDetailsCard({ depositInfo }: Props): ReactElement {
  const { t } = useTranslation('transfers');
  const { clipboard } = useDevice();
  const [copiedField, setCopiedField] = useState<keyof DepositInfo | null>(null);

  function copyField(field: keyof DepositInfo): void {
    clipboard.copyText(depositInfo[field]);
    setCopiedField(field);
  }

  return (
    <Card gap="sm" style={styles.card}>
      <View>
        <FactRow label={t('facts.bank')} value={getBankName(depositInfo.bankCode)} />
        <FactRow label={t('facts.holder')} value={depositInfo.holderName} />
      </View>
      {COPYABLE_FIELDS.map(field => {
        const label = t(`facts.${field}`);
        const isCopied = field === copiedField;
        return (
          <Row key={field} style={styles.copyBox}>
            <View style={styles.text}>
              <AppText variant="caption" tone={isCopied ? 'up' : 'secondary'} aria-live="polite">
                {isCopied ? t('copied', { label }) : label}
              </AppText>
              <AppText selectable variant="section" testID={`deposit-${field}`} style={styles.code}>
                {depositInfo[field]}
              </AppText>
            </View>
            <IconButton
              icon={isCopied ? Check : Copy}
              tone={isCopied ? 'up' : 'gold'}
              label={t('copy', { label })}
              onPress={() => copyField(field)}
            />
          </Row>
        );
      })}
      <AppText variant="caption" tone="secondary">
        {t('deposit.custody')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs },
  copyBox: {
    padding: spacing.xs,
    paddingLeft: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.control,
  },
  text: { flex: 1, paddingVertical: spacing.xs },
  code: { letterSpacing: 1 },
});
