import {
  CATEGORIES,
  type Contract,
  CONTRACT_VARIANTS,
  getListingTerms,
  IMMUTABLE_TERMS,
} from '@phusa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type Column,
  createContractRow,
  createContractRowSchema,
  formatContractRow,
} from '../../catalogue/contractRow';
import FormDialog from '../../components/dialog/FormDialog';
import DateField from '../../components/form/DateField';
import SelectField from '../../components/form/SelectField';
import TextField from '../../components/form/TextField';

const FIELD_GROUPS = [
  {
    name: 'identity',
    columns: [
      'symbol',
      'productCode',
      'name',
      'nameVi',
      'commodity',
      'variant',
      'category',
      'exchange',
    ],
  },
  { name: 'costs', columns: ['currency', 'initialMargin', 'maintenanceMargin', 'feePerLotVnd'] },
  {
    name: 'schedule',
    columns: ['expiry', 'longCloseBy', 'shortCloseBy', 'timeZone', 'sessions', 'holidays'],
  },
  {
    name: 'quoting',
    columns: [
      'contractSize',
      'sizeUnit',
      'quoteUnit',
      'quoteScale',
      'tickSize',
      'allowsNegativePrices',
      'allowsQueueing',
    ],
  },
] as const;

const CHOICES: Partial<Record<Column, readonly string[]>> = {
  variant: CONTRACT_VARIANTS,
  category: CATEGORIES,
  allowsNegativePrices: ['no', 'yes'],
  allowsQueueing: ['yes', 'no'],
};

const DATE_TYPES: Partial<Record<Column, 'date' | 'datetime-local'>> = {
  expiry: 'date',
  longCloseBy: 'datetime-local',
  shortCloseBy: 'datetime-local',
};

const WIDE_COLUMNS: Column[] = ['sessions', 'holidays'];

/** Edits `contract`, or lists a new one when it is null. */
export default function ContractDialog({ contract }: { contract: Contract | null }): ReactElement {
  const { t } = useTranslation();
  const expected = contract && getListingTerms(contract);
  return (
    <FormDialog
      callable="saveContracts"
      defaultValues={
        contract
          ? formatContractRow(contract)
          : createContractRow(column => CHOICES[column]?.[0] ?? '')
      }
      inputSchema={createContractRowSchema().transform(terms => ({
        changes: [{ expected, terms }],
      }))}
      title={contract ? t('contracts.editTitle', { symbol: contract.symbol }) : t('contracts.add')}
      description={t('contracts.editHint')}
      isWide
    >
      {FIELD_GROUPS.map(({ name, columns }) => (
        <fieldset key={name} className="grid gap-3 border-t pt-2 sm:grid-cols-2 lg:grid-cols-4">
          <legend className="pr-3 text-secondary">{t(`contracts.fieldGroups.${name}`)}</legend>
          {columns.map(column => (
            <div
              key={column}
              className={WIDE_COLUMNS.includes(column) ? 'sm:col-span-2' : undefined}
            >
              <ColumnField column={column} isListed={contract !== null} />
            </div>
          ))}
        </fieldset>
      ))}
    </FormDialog>
  );
}

function ColumnField({ column, isListed }: { column: Column; isListed: boolean }): ReactElement {
  const { t } = useTranslation();
  const fieldProps = { name: column, label: t(`columns.${column}.label`) };
  const choices = CHOICES[column];
  const dateType = DATE_TYPES[column];
  if (dateType) {
    return <DateField {...fieldProps} type={dateType} />;
  }
  if (choices) {
    return (
      <SelectField
        {...fieldProps}
        values={choices}
        getLabel={choice => t(`contracts.choices.${choice}`, { defaultValue: choice })}
      />
    );
  }
  if (isListed && IMMUTABLE_TERMS.some(term => term === column)) {
    return <TextField {...fieldProps} hint={t('contracts.immutable')} readOnly />;
  }
  return <TextField {...fieldProps} hint={t(`columns.${column}.hint`)} />;
}
