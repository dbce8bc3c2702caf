import { BANKS, getBankName, type TransferSettings } from '@phusa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import FactList from '../../components/common/FactList';
import Notice from '../../components/common/Notice';
import FormDialog from '../../components/dialog/FormDialog';
import SelectField from '../../components/form/SelectField';
import TextField from '../../components/form/TextField';
import BankAccountFacts from '../../components/values/BankAccountFacts';
import { createNumberInput, textInput } from '../../forms/inputs';
import SettingsCard from './SettingsCard';

const inputSchema = z.looseObject({
  bankCode: textInput,
  accountNumber: textInput,
  holderName: textInput,
  newBankLinkWaitHours: createNumberInput(),
});

export default function DesignatedBankCard(): ReactElement {
  const { t } = useTranslation();
  return (
    <SettingsCard<TransferSettings>
      path="settings/transfers"
      title={t('designatedBank.title')}
      description={t('designatedBank.description')}
      renderDialog={settings => <DesignatedBankDialog settings={settings} />}
    >
      {settings =>
        settings ? (
          <div className="divide-y">
            <BankAccountFacts account={settings.designatedBank} />
            <FactList facts={[[t('designatedBank.waitHours'), settings.newBankLinkWaitHours]]} />
          </div>
        ) : (
          <Notice tone="caution">{t('designatedBank.missing')}</Notice>
        )
      }
    </SettingsCard>
  );
}

function DesignatedBankDialog({ settings }: { settings: TransferSettings | null }): ReactElement {
  const { t } = useTranslation();
  return (
    <FormDialog
      callable="saveTransferSettings"
      defaultValues={{
        ...(settings?.designatedBank ?? { bankCode: '', accountNumber: '', holderName: '' }),
        newBankLinkWaitHours: String(settings?.newBankLinkWaitHours ?? ''),
        expected: settings,
      }}
      inputSchema={inputSchema}
      title={t('designatedBank.title')}
      description={t('designatedBank.editHint')}
    >
      <SelectField
        name="bankCode"
        label={t('bank.name')}
        placeholder={t('common.choose')}
        values={BANKS.map(bank => bank.code)}
        getLabel={getBankName}
      />
      <TextField name="accountNumber" label={t('bank.accountNumber')} />
      <TextField name="holderName" label={t('bank.holderName')} />
      <TextField
        name="newBankLinkWaitHours"
        label={t('designatedBank.waitHours')}
        hint={t('designatedBank.waitHint')}
        inputMode="numeric"
      />
    </FormDialog>
  );
}
