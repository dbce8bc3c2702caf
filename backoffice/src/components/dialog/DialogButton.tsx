import type { ComponentProps, ReactElement } from 'react';
import Button from '../common/Button';
import { useDialogControls } from './DialogHost';

type Props = ComponentProps<typeof Button> & { dialog: ReactElement };

export default function DialogButton({ dialog, ...props }: Props): ReactElement {
  const { openDialog } = useDialogControls();
  return <Button aria-haspopup="dialog" onClick={() => openDialog(dialog)} {...props} />;
}
