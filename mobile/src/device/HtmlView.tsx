import type { ComponentType, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import { colors } from '../theme';

export type HtmlViewProps = { html: string; label: string; onPressLink: (url: string) => void };

export type HtmlViewComponent = ComponentType<HtmlViewProps>;

/** Shows an HTML document with scripts off. It never navigates: web links go to `onPressLink`. */
export default function HtmlView({ html, label, onPressLink }: HtmlViewProps): ReactElement {
  function shouldLoad({ url }: { url: string }): boolean {
    if (/^https?:/.test(url)) {
      onPressLink(url);
    }
    return url === 'about:blank';
  }
  return (
    <WebView
      accessibilityLabel={label}
      source={{ html }}
      javaScriptEnabled={false}
      // The library hands any URL outside this list to the OS without calling `shouldLoad`.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={shouldLoad}
      nestedScrollEnabled
      style={styles.view}
    />
  );
}

const styles = StyleSheet.create({
  view: { backgroundColor: colors.page },
});
