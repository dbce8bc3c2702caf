import type { ReactElement } from 'react';
import { useErrorMessage } from '../../i18n/useErrorMessage';
import Notice from './Notice';

type Props = { error: unknown };

/** Shows a refusal or failure in the user's language, and nothing while `error` is null. */
export default function ErrorNotice({ error }: Props): ReactElement | null {
  const getErrorMessage = useErrorMessage();
  return error ? <Notice tone="down" message={getErrorMessage(error)} /> : null;
}
