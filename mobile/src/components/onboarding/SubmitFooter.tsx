import type { ReactElement } from 'react';
import Button from '../common/Button';
import ErrorNotice from '../common/ErrorNotice';

export type SubmitFooterProps = {
  label: string;
  mutation: { error: unknown; isPending: boolean };
  onPress: () => void;
};

/** A form's submit button, with the failure of its last submission above it. */
export default function SubmitFooter({
  label,
  mutation,
  onPress,
}: SubmitFooterProps): ReactElement {
  return (
    <>
      <ErrorNotice error={mutation.error} />
      <Button label={label} isBusy={mutation.isPending} onPress={onPress} />
    </>
  );
}
