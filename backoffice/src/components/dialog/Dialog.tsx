import { type ReactElement, type ReactNode, useId, useLayoutEffect, useRef } from 'react';

type Props = {
  title: string;
  description?: string;
  isWide?: boolean;
  /** Called on Escape. The dialog stays open until it is unmounted. */
  onDismiss: () => void;
  children: ReactNode;
};

export default function Dialog({
  title,
  description,
  isWide,
  onDismiss,
  children,
}: Props): ReactElement {
  const dialogRef = useRef<HTMLDialogElement>(null);
  const titleId = useId();

  useLayoutEffect(() => {
    const dialog = dialogRef.current;
    dialog?.showModal();
    // Closing before removal returns the focus to the button that opened it.
    return () => dialog?.close();
  }, []);

  return (
    <dialog
      ref={dialogRef}
      aria-labelledby={titleId}
      onClose={event => {
        // Browsers do not let a page cancel a repeated Escape, so the dialog reopens instead.
        event.currentTarget.showModal();
        onDismiss();
      }}
      className={`m-auto w-[calc(100%-2rem)] flex-col rounded-2xl border bg-panel text-main backdrop:bg-page/75 open:flex ${isWide ? 'max-w-5xl' : 'max-w-lg'}`}
    >
      <div className="px-6 pt-5">
        <h2 id={titleId} className="text-lg font-semibold wrap-break-word">
          {title}
        </h2>
        {description ? <p className="mt-1 text-secondary">{description}</p> : null}
      </div>
      {children}
    </dialog>
  );
}
