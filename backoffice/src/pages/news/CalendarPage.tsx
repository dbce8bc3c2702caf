import type { CalendarEntry } from '@phusa/core';
import { Plus } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useCalendarEntries } from '../../api/news';
import Captioned from '../../components/common/Captioned';
import ListPage from '../../components/common/ListPage';
import DialogButton from '../../components/dialog/DialogButton';
import FormDialog from '../../components/dialog/FormDialog';
import DateField from '../../components/form/DateField';
import TextField from '../../components/form/TextField';
import { createTimeInput, textInput } from '../../forms/inputs';
import { formatDateTime, formatTimeInput } from '../../utils/vietnamTime';
import PublicationButton from './PublicationButton';
import PublicationTag from './PublicationTag';

const inputSchema = z.looseObject({
  titleVi: textInput,
  title: textInput,
  publisher: textInput,
  scheduledAt: createTimeInput(),
});

export default function CalendarPage(): ReactElement {
  const { t } = useTranslation();
  return (
    <ListPage
      section="calendar"
      actions={
        <DialogButton kind="primary" icon={Plus} dialog={<EntryDialog />}>
          {t('calendar.add')}
        </DialogButton>
      }
      list={useCalendarEntries()}
      getKey={entry => entry.id}
      columns={[
        { header: t('calendar.scheduledAt'), render: entry => formatDateTime(entry.scheduledAt) },
        {
          header: t('calendar.report'),
          render: ({ title, titleVi }) => (
            <Captioned caption={title}>
              <b>{titleVi}</b>
            </Captioned>
          ),
        },
        { header: t('calendar.publisher'), render: entry => entry.publisher },
        { header: t('common.status'), render: ({ status }) => <PublicationTag status={status} /> },
      ]}
      renderActions={entry => (
        <>
          <PublicationButton callable="setCalendarEntryStatus" item={entry} />
          <DialogButton dialog={<EntryDialog entry={entry} />}>{t('common.edit')}</DialogButton>
        </>
      )}
    />
  );
}

function EntryDialog({ entry }: { entry?: CalendarEntry }): ReactElement {
  const { t } = useTranslation();
  return (
    <FormDialog
      callable="saveCalendarEntry"
      defaultValues={
        entry
          ? { ...entry, expected: entry, scheduledAt: formatTimeInput(entry.scheduledAt) }
          : { id: crypto.randomUUID(), titleVi: '', title: '', publisher: '', scheduledAt: '' }
      }
      inputSchema={inputSchema}
      title={t(entry ? 'calendar.editTitle' : 'calendar.add')}
      description={t(
        entry?.status === 'Published' ? 'publication.liveHint' : 'publication.draftHint',
      )}
    >
      <TextField name="titleVi" label={t('columns.nameVi.label')} />
      <TextField name="title" label={t('columns.name.label')} />
      <TextField name="publisher" label={t('calendar.publisher')} />
      <DateField name="scheduledAt" label={t('calendar.scheduledAt')} type="datetime-local" />
    </FormDialog>
  );
}
