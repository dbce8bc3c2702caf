import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCallable } from '../../api/useCallable';
import ConfirmSheet from '../common/ConfirmSheet';

type Props = { onClose: () => void };

export default function CancelAllSheet({ onClose }: Props): ReactElement {
  const { t } = useTranslation('trade');
  const cancelAll = useCallable('cancelAllOrders');
  return (
    <ConfirmSheet
      title={t('cancelAll.title')}
      message={t('cancelAll.message')}
      confirmLabel={t('cancelAll.confirm')}

      isBusy={cancelAll.isPending}
      error={cancelAll.error}
      onConfirm={() => cancelAll.mutate({}, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}
