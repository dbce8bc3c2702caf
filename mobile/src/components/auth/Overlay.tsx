import { type ReactElement, type ReactNode, useEffect } from 'react';
import { BackHandler, Keyboard, Modal, Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';

type Props = {
  children: ReactNode;
  /** Called for Android's back button, which otherwise leaves the app. */
  onRequestClose?: () => void;
};

/** Covers the whole window, open sheets included, for as long as it is mounted. */
export default function Overlay({
  children,
  onRequestClose = BackHandler.exitApp,
}: Props): ReactElement {
  useEffect(() => Keyboard.dismiss(), []);

  // The overlay is a native root of its own, so it measures its own insets.
  const content = <SafeAreaProvider>{children}</SafeAreaProvider>;

  // iOS does not present a Modal while a sibling Modal is open.
  return Platform.OS === 'ios' ? (
    <FullWindowOverlay>{content}</FullWindowOverlay>
  ) : (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onRequestClose}
    >
      {content}
    </Modal>
  );
}
