import { SECOND_MS } from '@phusa/core';
import { Check } from 'lucide-react';
import {
  createContext,
  type ReactElement,
  type ReactNode,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { useLocation } from 'react-router';
import { useRequiredContext } from '../../utils/useRequiredContext';

type DialogControls = {
  openDialog: (dialog: ReactElement) => void;
  closeDialog: () => void;
  announceSaved: () => void;
};

const ANNOUNCEMENT_MS = 4 * SECOND_MS;

const DialogContext = createContext<DialogControls | null>(null);

export function useDialogControls(): DialogControls {
  return useRequiredContext(DialogContext, 'DialogContext');
}

/**
 * Shows one dialog at a time, with the props that it was opened with. It therefore stays
 * open, and still describes what its user saw, when a colleague changes or removes its row.
 */
export default function DialogHost({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { pathname } = useLocation();
  const [dialog, setDialog] = useState<ReactElement | null>(null);
  const [isSaved, setIsSaved] = useState(false);
  const controls = useMemo<DialogControls>(
    () => ({
      openDialog(element) {
        setIsSaved(false);
        setDialog(element);
      },
      closeDialog: () => setDialog(null),
      announceSaved: () => setIsSaved(true),
    }),
    [],
  );

  useEffect(() => controls.closeDialog, [controls, pathname]);
  useEffect(() => {
    const timer = setTimeout(() => setIsSaved(false), ANNOUNCEMENT_MS);
    return () => clearTimeout(timer);
  }, [isSaved]);

  return (
    <DialogContext value={controls}>
      {children}
      {dialog}
      <div
        role="status"
        className="pointer-events-none fixed inset-x-0 bottom-6 flex justify-center"
      >
        {isSaved ? (
          <p className="flex items-center gap-2 rounded-lg border border-up/40 bg-control px-4 py-2.5 font-semibold text-up">
            <Check size={16} />
            {t('common.saved')}
          </p>
        ) : null}
      </div>
    </DialogContext>
  );
}
