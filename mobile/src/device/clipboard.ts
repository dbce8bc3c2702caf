import NativeClipboard from '@react-native-clipboard/clipboard';

export type Clipboard = { copyText: (text: string) => void };

export const clipboard: Clipboard = { copyText: text => NativeClipboard.setString(text) };
