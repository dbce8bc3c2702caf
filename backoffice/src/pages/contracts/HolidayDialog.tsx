import type { Contract } from '@phusa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { planHolidayChange } from '../../catalogue/holidays';
import FormDialog from '../../components/dialog/FormDialog';
import DateField from '../../components/form/DateField';
import SelectField from '../../components/form/SelectField';
import { booleanInput, createDateInput, rejectInput } from '../../forms/inputs';

export default function HolidayDialog({ contracts }: { contracts: Contract[] }): ReactElement {
  const { t } = useTranslation();
  const exchanges = [...new Set(contracts.map(contract => contract.exchange))].sort();
  const inputSchema = z
    .object({ exchange: z.string(), date: createDateInput(), isHoliday: booleanInput })
    .transform((holidayChange, context) => {
      const changes = planHolidayChange(contracts, holidayChange);
      return changes.length > 0 ? { changes } : rejectInput(context, 'NoChange', 'date');
    });

  return (
    <FormDialog
      callable="saveContracts"
      defaultValues={{ exchange: exchanges[0], date: '', isHoliday: 'yes' }}
      inputSchema={inputSchema}
      title={t('contracts.holiday')}
      description={t('contracts.holidayHint')}
    >
      <SelectField name="exchange" label={t('columns.exchange.label')} values={exchanges} />
      <DateField name="date" label={t('contracts.tradingDay')} type="date" />
      <SelectField
        name="isHoliday"
        label={t('contracts.holidayChange')}
        values={['yes', 'no'] as const}
        getLabel={choice => t(`contracts.holidayChoices.${choice}`)}
      />
    </FormDialog>
  );
}
