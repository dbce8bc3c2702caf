import {
  type CsvDelimiter,
  findExportRefusal,
  MAX_CSV_LINE_COUNT,
  type StatementPeriod,
} from '@phusa/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStatementExport } from '../../api/statement';
import { useFormatters } from '../../i18n/useFormatters';
import AppText from '../common/AppText';
import Button from '../common/Button';
import ErrorNotice from '../common/ErrorNotice';
import FactRow from '../common/FactRow';
import RadioRow from '../common/RadioRow';
import Sheet from '../common/Sheet';
import { formatPeriod } from './statementDates';

type Props = { period: StatementPeriod; lineCount: number; onClose: () => void };

const DELIMITER_OPTIONS = [
  { value: ',', name: 'comma' },
  { value: ';', name: 'semicolon' },
] as const;

export default function ExportSheet({ period, lineCount, onClose }: Props): ReactElement {
  const { t } = useTranslation('statement');
  const formatters = useFormatters();
  const { formatNumber, locale } = formatters;
  const [delimiter, setDelimiter] = useState<CsvDelimiter>(locale === 'vi' ? ';' : ',');
  const csvExport = useStatementExport();
  const refusal = findExportRefusal(lineCount);

  function exportCsv(): void {
    csvExport.mutate(
      { ...period, delimiter },
      { onSuccess: outcome => (outcome === 'cancelled' ? undefined : onClose()) },
    );
  }

  const footer = (
    <>
      <ErrorNotice error={refusal ?? csvExport.error} />
      <Button
        label={t('export.action')}
        isDisabled={refusal !== null}
        isBusy={csvExport.isPending}
        onPress={exportCsv}
      />
    </>
  );
  return (
    <Sheet title={t('export.title')} onClose={onClose} footer={footer}>
      <View>
        <FactRow label={t('export.period')} value={formatPeriod(period, formatters)} />
        <FactRow
          label={t('export.lineCount', { limit: formatNumber(MAX_CSV_LINE_COUNT) })}
          value={formatNumber(lineCount)}
        />
      </View>
      <View role="radiogroup" aria-label={t('export.delimiter')}>
        <AppText variant="label" weight="semibold">
          {t('export.delimiter')}
        </AppText>
        {DELIMITER_OPTIONS.map(({ value, name }) => (
          <RadioRow
            key={name}
            label={t(`export.${name}.label`)}
            hint={t(`export.${name}.hint`)}
            isSelected={value === delimiter}
            onPress={() => setDelimiter(value)}
          />
        ))}
      </View>
    </Sheet>
  );
}
