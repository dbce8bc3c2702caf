import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useLayoutEffect,
} from 'react';
import { Keyboard, Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

type Props = { label: string; onRequestClose: () => void; children: ReactNode };

const InsideSheetContext = createContext(false);

/** The native window that a sheet is drawn in. */
export default function SheetWindow({ label, onRequestClose, children }: Props): ReactElement {
  // When two nested Modals unmount in one commit, iOS dismisses only the inner one.
  const needsOverlay = useContext(InsideSheetContext) && Platform.OS === 'ios';
  return (
    <InsideSheetContext value>
      <KeyboardDismissal />
      {needsOverlay ? (
        <FullWindowOverlay>{children}</FullWindowOverlay>
      ) : (
        <Modal
          transparent
          statusBarTranslucent
          navigationBarTranslucent
          animationType="fade"
          aria-label={label}
          supportedOrientations={['portrait', 'landscape']}
          onRequestClose={onRequestClose}
        >
          {children}
        </Modal>
      )}
    </InsideSheetContext>
  );
}

/**
 * `KeyboardAvoidingView` ignores a keyboard that was open before it mounted. As an earlier
 * sibling of the content, this dismisses that keyboard before an `autoFocus` input takes focus.
 */
function KeyboardDismissal(): null {
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return null;
}
