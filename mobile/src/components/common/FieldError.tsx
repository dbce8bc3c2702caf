import type { ReactElement } from 'react';
import AppText from './AppText';
import { useAnnouncement } from './useAnnouncement';

type Props = { message: string | undefined };

export default function FieldError({ message }: Props): ReactElement | null {
  useAnnouncement(message);
  return message ? (
    <AppText role="alert" variant="caption" tone="down">
      {message}
    </AppText>
  ) : null;
}
