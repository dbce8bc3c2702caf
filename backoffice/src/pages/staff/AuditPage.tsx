import { type AuditEntry, formatPhone, type StaffMember } from '@phusa/core';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useList } from '../../api/listeners';
import { type AuditFilter, useAuditLog } from '../../api/staff';
import Button from '../../components/common/Button';
import ListPage from '../../components/common/ListPage';
import Dialog from '../../components/dialog/Dialog';
import DialogButton from '../../components/dialog/DialogButton';
import { useDialogControls } from '../../components/dialog/DialogHost';
import SelectField from '../../components/form/SelectField';
import ChangeList from '../../components/values/ChangeList';
import StaffPhone from '../../components/values/StaffPhone';
import { listFieldChanges } from '../../utils/listFieldChanges';
import { formatDateTime } from '../../utils/vietnamTime';

export default function AuditPage(): ReactElement {
  const { t } = useTranslation();
  const form = useForm<AuditFilter>({ defaultValues: { action: '', actorId: '' } });
  const { data: staff = [] } = useList<StaffMember>('staff');
  const phones = Object.fromEntries(staff.map(({ userId, phone }) => [userId, formatPhone(phone)]));
  const actionLabels: Record<string, string> = t('audit.actions', { returnObjects: true });
  const getActionLabel = (action: string): string => actionLabels[action] ?? action;

  const filters = (
    <FormProvider {...form}>
      <SelectField
        name="actorId"
        label={t('audit.actor')}
        placeholder={t('common.all')}
        values={Object.keys(phones)}
        getLabel={userId => phones[userId]}
      />
      <SelectField
        name="action"
        label={t('audit.action')}
        placeholder={t('common.all')}
        values={Object.keys(actionLabels)}
        getLabel={getActionLabel}
      />
    </FormProvider>
  );

  return (
    <ListPage
      section="audit"
      filters={filters}
      list={useAuditLog(form.watch())}
      getKey={entry => entry.id}
      columns={[
        { header: t('common.time'), render: entry => formatDateTime(entry.createdAt) },
        { header: t('audit.actor'), render: entry => <StaffPhone userId={entry.actorId} /> },
        { header: t('audit.action'), render: entry => getActionLabel(entry.action) },
        {
          header: t('audit.target'),
          render: entry => <span className="wrap-anywhere text-secondary">{entry.target}</span>,
        },
      ]}
      renderActions={entry => (
        <DialogButton
          disabled={!entry.before && !entry.after}
          dialog={<EntryDialog title={getActionLabel(entry.action)} entry={entry} />}
        >
          {t('common.details')}
        </DialogButton>
      )}
    />
  );
}

function EntryDialog({ title, entry }: { title: string; entry: AuditEntry }): ReactElement {
  const { t } = useTranslation();
  const { closeDialog } = useDialogControls();
  return (
    <Dialog title={title} description={entry.target} onDismiss={closeDialog}>
      <div tabIndex={0} className="overflow-y-auto px-6 py-4 -outline-offset-2">
        <ChangeList changes={listFieldChanges(entry.before, entry.after)} />
      </div>
      <div className="flex justify-end border-t px-6 py-4">
        <Button onClick={closeDialog}>{t('common.close')}</Button>
      </div>
    </Dialog>
  );
}
