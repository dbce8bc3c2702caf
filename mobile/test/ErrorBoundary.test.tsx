import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Text } from 'react-native';
import ErrorBoundary from '../src/app/ErrorBoundary';
import { i18n } from '../src/i18n';

jest.mock('../src/components/common/ConnectionNotice', () => () => null);

const renderError = new Error('Render failed');

function renderFailingApp() {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const onError = jest.fn();
  const App = jest.fn(() => {
    throw renderError;
  });
  render(
    <I18nextProvider i18n={i18n}>
      <ErrorBoundary onError={onError}>
        <App />
      </ErrorBoundary>
    </I18nextProvider>,
  );
  return { App, onError };
}

test('a render error is reported', () => {
  expect(renderFailingApp().onError).toHaveBeenCalledWith(renderError);
});

test('the crash screen leads back to the app', () => {
  const { App } = renderFailingApp();
  App.mockImplementation(() => <Text>Recovered</Text>);

  fireEvent.press(screen.getByRole('button', { name: i18n.t('crash.action') }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
