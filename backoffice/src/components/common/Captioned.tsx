import type { ReactElement, ReactNode } from 'react';

type Props = { caption: ReactNode; children: ReactNode };

/** A table cell's value over a line of secondary text. */
export default function Captioned({ caption, children }: Props): ReactElement {
  return (
    <>
      <div>{children}</div>
      <div className="mt-0.5 text-xs font-normal text-secondary empty:hidden">{caption}</div>
    </>
  );
}
