import { View } from 'react-native';

function LabelledView({ label }) {
  return <View aria-label={label} />;
}

/** A phone whose secure storage starts with `storedItems`. It logs reported errors to the console. */
export function createDevice(storedItems) {
  const items = new Map(Object.entries(storedItems));
  return {
    camera: { usePermission: () => ({ hasPermission: true }), Viewfinder: () => null },
    crashReporter: { reportError: console.error, reportFailedCall: console.error },
    fileSharing: { deleteSharedFiles: async () => {} },
    haptics: { playSuccess: () => {} },
    notifications: {
      hasPermission: async () => false,
      addPressListener: () => () => {},
      clearNotifications: async () => {},
    },
    secureStorage: {
      getItem: async key => items.get(key) ?? null,
      setItem: async (key, value) => items.set(key, value),
      removeItem: async key => items.delete(key),
      hasBiometrics: jest.fn(async () => true),
    },
    HtmlView: LabelledView,
    WebPage: LabelledView,
  };
}
