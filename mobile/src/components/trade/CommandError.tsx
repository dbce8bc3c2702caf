import { Refusal } from '@phusa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ErrorNotice from '../common/ErrorNotice';
import Notice from '../common/Notice';

type Props = {
  connectionError: string | null;
  /** Not shown here if it names a field, because that field shows it. */
  previewRefusal: Refusal | null;
  /** The result of the last request. */
  error: Error | null;
};

/** The most pressing reason why a trading command cannot be sent or did not succeed. */
export default function CommandError({
  connectionError,
  previewRefusal,
  error,
}: Props): ReactElement {
  const { t } = useTranslation('trade');
  if (connectionError) {
    return <Notice tone="caution" message={connectionError} />;
  }
  if (previewRefusal) {
    return <ErrorNotice error={previewRefusal.details.field ? null : previewRefusal} />;
  }
  return error && !(error instanceof Refusal) ? (
    <Notice message={t('noReply')} />
  ) : (
    <ErrorNotice error={error} />
  );
}
