import { buildDepositQrText, type DepositInfo, parseVndAmount, type Vnd } from '@phusa/core';
import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import Share2 from 'lucide-react-native/icons/share-2';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type Svg from 'react-native-svg';
import { useFormatters } from '../../i18n/useFormatters';
import { useDevice } from '../../store/platform';
import { colors, radii, spacing } from '../../theme';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Card from '../common/Card';
import Notice from '../common/Notice';
import Row from '../common/Row';
import AmountField from './AmountField';
import QrCode from './QrCode';

type Props = { depositInfo: DepositInfo; initialAmountVnd?: Vnd };

const QR_SIZE = 184;

const EXPORT_ACTIONS = [
  { method: 'saveImage', icon: Download },
  { method: 'shareFile', icon: Share2 },
] as const;

export default function DepositQrCard({ depositInfo, initialAmountVnd }: Props): ReactElement {
  const { t } = useTranslation('transfers');
  const { formatNumber } = useFormatters();
  const { fileSharing, crashReporter } = useDevice();
  const qrRef = useRef<Svg>(null);
  const [amountText, setAmountText] = useState(
    initialAmountVnd ? formatNumber(initialAmountVnd) : '',
  );
  const { amountVnd, problem } = parseVndAmount(amountText);
  const isAmountValid = problem === null || problem === 'Empty';

  const imageExport = useMutation({
    async mutationFn(method: 'saveImage' | 'shareFile') {
      const content = await new Promise<string>(resolve => qrRef.current?.toDataURL(resolve));
      const name = `phusa-vietqr-${Date.now()}.png`;
      return fileSharing[method]({ name, content, mimeType: 'image/png', encoding: 'base64' });
    },
    onError: error => crashReporter.reportError(error),
  });

  function changeAmount(text: string): void {
    setAmountText(text);
    imageExport.reset();
  }

  return (
    <Card gap="md">
      <AmountField
        label={t('deposit.amount')}
        hint={t('deposit.amountHint')}
        value={amountText}
        onChange={changeAmount}
      />
      <View style={styles.qrFrame}>
        {isAmountValid ? (
          <QrCode
            ref={qrRef}
            text={buildDepositQrText(depositInfo, amountVnd)}
            size={QR_SIZE}
            label={t('deposit.qrLabel')}
          />
        ) : (
          <AppText variant="caption" tone="secondary" align="center" style={styles.qrMessage}>
            {t('deposit.qrBlocked')}
          </AppText>
        )}
      </View>
      <Row isWrapping>
        {EXPORT_ACTIONS.map(({ method, icon }) => (
          <Button
            key={method}
            kind={method === 'saveImage' ? 'primary' : 'secondary'}
            isCompact
            icon={icon}
            label={t(`deposit.${method}`)}
            isDisabled={!isAmountValid || imageExport.isPending}
            onPress={() => imageExport.mutate(method)}
            style={styles.action}
          />
        ))}
      </Row>
      {imageExport.data === 'saved' ? <Notice tone="up" message={t('deposit.saved')} /> : null}
      {imageExport.isError ? <Notice tone="down" message={t('deposit.exportFailed')} /> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  qrFrame: {
    alignSelf: 'center',
    justifyContent: 'center',
    width: QR_SIZE,
    height: QR_SIZE,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.control,
  },
  qrMessage: { padding: spacing.lg },
  action: { flexGrow: 1, minWidth: '45%' },
});
