import { type BankLink, getBankName } from '@phusa/core';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../common/AppText';
import Card from '../common/Card';
import IconButton from '../common/IconButton';
import Notice from '../common/Notice';
import Row from '../common/Row';
import Tag from '../common/Tag';
import BankBadge from './BankBadge';

type Props = { link: BankLink; onRemove?: () => void };

const STATUS_TONES = { verified: 'up', pending: 'caution', rejected: 'down' } as const;

export default function BankLinkCard({ link, onRemove }: Props): ReactElement {
  const { t } = useTranslation('security');
  const status = getLinkStatus(link);
  return (
    <Card gap="sm" testID="bank-link">
      <Row gap="md">
        <BankBadge bankCode={link.bankCode} />
        <View style={styles.details}>
          <AppText variant="caption" tone="secondary">
            {getBankName(link.bankCode)}
          </AppText>
          <AppText variant="section">{link.accountNumberMasked}</AppText>
        </View>
        {onRemove ? (
          <IconButton
            icon={Trash}
            tone="secondary"
            label={t('bankLinks.removeLabel', { account: describeLink(link) })}
            onPress={onRemove}
          />
        ) : null}
      </Row>
      <Row isSpread isWrapping>
        <AppText variant="label" tone="secondary" style={styles.holder}>
          {link.holderName}
        </AppText>
        <Tag label={t(`bankLinks.status.${status}`)} tone={STATUS_TONES[status]} />
      </Row>
      {link.rejectionReason ? <Notice tone="down" message={link.rejectionReason} /> : null}
    </Card>
  );
}

/** Such as "Vietcombank •••• 0001". */
export function describeLink({ bankCode, accountNumberMasked }: BankLink): string {
  return `${getBankName(bankCode)} ${accountNumberMasked}`;
}

function getLinkStatus({ verified, rejectionReason }: BankLink): keyof typeof STATUS_TONES {
  if (verified) {
    return 'verified';
  }
  return rejectionReason ? 'rejected' : 'pending';
}

const styles = StyleSheet.create({
  details: { flex: 1 },
  holder: { flexShrink: 1 },
});
