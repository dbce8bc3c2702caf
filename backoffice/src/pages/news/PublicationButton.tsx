import type { PublicationStatus } from '@phusa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import DialogButton from '../../components/dialog/DialogButton';
import FormDialog from '../../components/dialog/FormDialog';

type Props = {
  callable: 'setArticleStatus' | 'setCalendarEntryStatus';
  item: { id: string; title: string; status: PublicationStatus };
};

export default function PublicationButton({ callable, item }: Props): ReactElement {
  const { t } = useTranslation();
  const status = item.status === 'Published' ? 'Withdrawn' : 'Published';
  const label = t(`publication.actions.${status}`);
  const dialog = (
    <FormDialog
      callable={callable}
      defaultValues={{ id: item.id, status }}
      title={`${label} “${item.title}”?`}
      description={t(`publication.hints.${status}`)}
      submitLabel={label}
      submitKind={status === 'Published' ? 'primary' : 'danger'}
    />
  );
  return <DialogButton dialog={dialog}>{label}</DialogButton>;
}
