import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { ScreenVisibilityContext } from '../store/useObservable';

type Props = { children: ReactNode };

export default function ScreenVisibility({ children }: Props): ReactElement {
  return <ScreenVisibilityContext value={useIsFocused()}>{children}</ScreenVisibilityContext>;
}

/** A navigator calls its `screenLayout` as a plain function, where hooks are not allowed. */
export function renderScreenLayout({ children }: Props): ReactElement {
  return <ScreenVisibility>{children}</ScreenVisibility>;
}
