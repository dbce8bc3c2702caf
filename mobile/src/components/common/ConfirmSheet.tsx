import type { ReactElement, ReactNode } from 'react';
import AppText from './AppText';
import Button from './Button';
import ErrorNotice from './ErrorNotice';
import Sheet from './Sheet';

type Props = {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  onClose: () => void;
  isBusy?: boolean;
  error?: unknown;
  children?: ReactNode;
};

export default function ConfirmSheet({
  title,
  message,
  confirmLabel,
  onConfirm,
  onClose,
  isBusy,
  error,
  children,
}: Props): ReactElement {
  const footer = (
    <>
      <ErrorNotice error={error} />
      <Button label={confirmLabel} kind="danger" isBusy={isBusy} onPress={onConfirm} />
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      <AppText tone="secondary">{message}</AppText>
      {children}
    </Sheet>
  );
}
