import { type Incident, MISSING_VALUE } from '@phusa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useQueue } from '../../api/queues';
import Captioned from '../../components/common/Captioned';
import ListPage from '../../components/common/ListPage';
import DialogButton from '../../components/dialog/DialogButton';
import FormDialog from '../../components/dialog/FormDialog';
import TextAreaField from '../../components/form/TextAreaField';
import ClientLink from '../../components/values/ClientLink';
import Money from '../../components/values/Money';
import { formatDateTime } from '../../utils/vietnamTime';

export default function IncidentsPage(): ReactElement {
  const { t } = useTranslation();
  return (
    <ListPage
      section="incidents"
      list={useQueue('incidents')}
      getKey={incident => incident.id}
      columns={[
        { header: t('common.time'), render: ({ createdAt }) => formatDateTime(createdAt) },
        {
          header: t('common.kind'),
          render: ({ kind, symbol }) => (
            <Captioned caption={symbol}>{t(`incidents.kinds.${kind}`)}</Captioned>
          ),
        },
        {
          header: t('common.client'),
          render: ({ userId }) => (userId ? <ClientLink userId={userId} /> : MISSING_VALUE),
        },
        {
          header: t('common.details'),
          render: ({ details }) => <Details details={details} />,
        },
      ]}
      renderActions={incident => (
        <DialogButton dialog={<ResolveDialog incident={incident} />}>
          {t('incidents.resolve')}
        </DialogButton>
      )}
    />
  );
}

function Details({ details }: Pick<Incident, 'details'>): ReactElement {
  const { t } = useTranslation();
  return (
    <ul className="flex flex-col gap-1 wrap-anywhere">
      {Object.entries(details)
        .sort()
        .map(([name, value]) => (
          <li key={name}>
            <span className="text-secondary">
              {t(`incidents.details.${name}`, { defaultValue: name })}:{' '}
            </span>
            {name.endsWith('Vnd') ? (
              <Money amountVnd={value as number | null} />
            ) : (
              (value ?? MISSING_VALUE)
            )}
          </li>
        ))}
    </ul>
  );
}

function ResolveDialog({ incident }: { incident: Incident }): ReactElement {
  const { t } = useTranslation();
  return (
    <FormDialog
      callable="resolveIncident"
      defaultValues={{ id: incident.id, note: '' }}
      title={t(`incidents.kinds.${incident.kind}`)}
      description={t('incidents.resolveHint')}
      submitLabel={t('incidents.resolve')}
    >
      <TextAreaField name="note" label={t('incidents.note')} rows={3} />
    </FormDialog>
  );
}
