import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import PermissionNotice from '../src/components/inbox/PermissionNotice';
import { i18n } from '../src/i18n';
import { PlatformContext } from '../src/store/platform';

// The first render loads React Native, which takes longer than the default timeout.
configure({ asyncUtilTimeout: 60_000 });

/** Renders the notice on a phone without permission, whose prompt is answered with `isGranted`. */
async function renderNotice({ isGranted }) {
  let hasPermission = false;
  const notifications = {
    hasPermission: async () => hasPermission,
    requestPermission: async () => (hasPermission = isGranted),
    openSettings: jest.fn(),
  };
  // A garbage-collection timer would keep Jest from exiting.
  const queryClient = new QueryClient({
    defaultOptions: { queries: { gcTime: Infinity }, mutations: { gcTime: Infinity } },
  });
  await i18n.changeLanguage('en');
  render(
    <I18nextProvider i18n={i18n}>
      <PlatformContext value={{ device: { notifications } }}>
        <QueryClientProvider client={queryClient}>
          <PermissionNotice />
        </QueryClientProvider>
      </PlatformContext>
    </I18nextProvider>,
  );
  return notifications;
}

test('the notice goes once permission is granted', async () => {
  await renderNotice({ isGranted: true });

  fireEvent.press(await screen.findByText('Allow'));

  await waitFor(() => expect(screen.toJSON()).toBeNull());
});

test('after a denial the notice links to the system settings', async () => {
  const notifications = await renderNotice({ isGranted: false });

  fireEvent.press(await screen.findByText('Allow'));
  fireEvent.press(await screen.findByText('Open settings'));

  expect(notifications.openSettings).toHaveBeenCalledTimes(1);
});
