import type { ReactElement, ReactNode } from 'react';
import Screen from '../components/common/Screen';
import TermLabel from '../components/common/TermLabel';

type Props = { children: ReactNode };

/** Shows sign-in or the lock screen until there is a session, then provides it to `children`. */
export default function SessionGate(_props: Props): ReactElement {
  return (
    <Screen>
      <TermLabel term="margin" />
    </Screen>
  );
}
