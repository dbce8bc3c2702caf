import type { ReactElement } from 'react';
import SheetBody, { type SheetBodyProps } from './SheetBody';
import SheetFrame, { type SheetFrameProps } from './SheetFrame';

/**
 * A bottom sheet, open for as long as it is mounted. iOS does not present a sheet while it dismisses
 * another, so a caller that switches between components keeps one `SheetFrame` around them.
 */
export default function Sheet({
  title,
  onClose,
  ...bodyProps
}: SheetFrameProps & SheetBodyProps): ReactElement {
  return (
    <SheetFrame title={title} onClose={onClose} isFullHeight={bodyProps.isFullHeight}>
      <SheetBody {...bodyProps} />
    </SheetFrame>
  );
}
