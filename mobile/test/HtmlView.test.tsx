import { render } from '@testing-library/react-native';
import { WebView } from 'react-native-webview';
import HtmlView from '../src/device/HtmlView';

jest.mock('react-native-webview', () => ({ WebView: jest.fn(() => null) }));

function renderHtmlView() {
  const onPressLink = jest.fn();
  render(<HtmlView html="<p>Text</p>" label="Article" onPressLink={onPressLink} />);
  return { webViewProps: WebView.mock.lastCall[0], onPressLink };
}

test('scripts are off', () => {
  expect(renderHtmlView().webViewProps.javaScriptEnabled).toBe(false);
});

test.each([
  ['about:blank', true, []],
  ['https://example.com/', false, [['https://example.com/']]],
  ['intent://other-app', false, []],
])('navigation to %s is allowed: %s', (url, isAllowed, expectedLinkCalls) => {
  const { webViewProps, onPressLink } = renderHtmlView();

  expect(webViewProps.onShouldStartLoadWithRequest({ url })).toBe(isAllowed);
  expect(onPressLink.mock.calls).toEqual(expectedLinkCalls);
});
