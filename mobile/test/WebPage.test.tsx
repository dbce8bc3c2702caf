import { render } from '@testing-library/react-native';
import { WebView } from 'react-native-webview';
import WebPage from '../src/device/WebPage';

jest.mock('react-native-webview', () => ({ WebView: jest.fn(() => null) }));

function renderWebPage(onLoadError = jest.fn()) {
  render(
    <WebPage url="https://kyc.example.com/page#token" label="eKYC" onLoadError={onLoadError} />,
  );
  return WebView.mock.lastCall[0];
}

test.each([
  ['https://kyc.example.com/page#token', true],
  ['http://kyc.example.com/page', false],
  ['https://kyc.example.com:8443/page', false],
  ['https://kyc.example.com.example.org/page', false],
  ['https://kyc.example.com@example.org/page', false],
  ['intent://other-app', false],
])('navigation to %s is allowed: %s', (url, isAllowed) => {
  expect(renderWebPage().onShouldStartLoadWithRequest({ url })).toBe(isAllowed);
});

test('the page gets no message bridge and no persistent storage', () => {
  const { onMessage, incognito } = renderWebPage();

  expect({ onMessage, incognito }).toEqual({ onMessage: undefined, incognito: true });
});

test.each(['onError', 'onHttpError', 'onContentProcessDidTerminate', 'onRenderProcessGone'])(
  '%s is reported as a load error',
  eventName => {
    const onLoadError = jest.fn();

    renderWebPage(onLoadError)[eventName]({ nativeEvent: {} });

    expect(onLoadError).toHaveBeenCalledTimes(1);
  },
);
