import { Refusal } from '@phusa/core';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ImportFileError } from '../../catalogue/ImportFileError';
import { formatDateTime } from '../../utils/vietnamTime';
import Notice from './Notice';

export default function ErrorNotice({ error }: { error: Error | null }): ReactElement | null {
  const { t } = useTranslation();
  return error ? <Notice tone="negative">{describeError(error, t)}</Notice> : null;
}

function describeError(error: Error, t: TFunction): string {
  if (error instanceof Refusal) {
    const { retryAt } = error.details;
    return t(`refusals.${error.code}`, {
      replace: { ...error.details, retryAt: formatDateTime(retryAt ? Number(retryAt) : null) },
      defaultValue: t('common.refused'),
    });
  }
  if (error instanceof ImportFileError) {
    return t(`importErrors.${error.code}`, { detail: error.detail });
  }
  return t('common.requestFailed');
}
