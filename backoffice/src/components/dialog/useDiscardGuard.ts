import { useState } from 'react';
import { useBeforeUnload, useBlocker } from 'react-router';
import { useDialogControls } from './DialogHost';

type DiscardGuard = {
  isAsking: boolean;
  requestClose: () => void;
  keepEditing: () => void;
  discardChanges: () => void;
};

/** Asks before unsaved changes are lost by closing the dialog, navigating or closing the tab. */
export function useDiscardGuard(isDirty: boolean): DiscardGuard {
  const { closeDialog } = useDialogControls();
  const [isCloseRequested, setIsCloseRequested] = useState(false);
  const blocker = useBlocker(isDirty);
  useBeforeUnload(event => {
    if (isDirty) {
      event.preventDefault();
    }
  });

  return {
    isAsking: isCloseRequested || blocker.state === 'blocked',
    requestClose: () => (isDirty ? setIsCloseRequested(true) : closeDialog()),
    keepEditing() {
      blocker.reset?.();
      setIsCloseRequested(false);
    },
    discardChanges() {
      blocker.proceed?.();
      closeDialog();
    },
  };
}
