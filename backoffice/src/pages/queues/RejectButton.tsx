import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import DialogButton from '../../components/dialog/DialogButton';
import FormDialog from '../../components/dialog/FormDialog';
import TextAreaField from '../../components/form/TextAreaField';

type Props = { title: string } & (
  | { callable: 'rejectKyc'; target: { userId: string; submittedAt: number } }
  | { callable: 'rejectBankLink'; target: { id: string } }
);

export default function RejectButton({ callable, target, title }: Props): ReactElement {
  const { t } = useTranslation();
  const dialog = (
    <FormDialog
      callable={callable}
      defaultValues={{ ...target, reason: '' }}
      title={title}
      submitLabel={t('common.reject')}
      submitKind="danger"
    >
      <TextAreaField
        name="reason"
        label={t('common.reason')}
        hint={t('common.reasonHint')}
        rows={3}
      />
    </FormDialog>
  );
  return <DialogButton dialog={dialog}>{t('common.reject')}</DialogButton>;
}
