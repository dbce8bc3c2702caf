import type { ComponentType, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import { colors } from '../theme';

export type WebPageProps = { url: string; label: string; onLoadError: () => void };

export type WebPageComponent = ComponentType<WebPageProps>;

/** Shows a page that cannot leave the origin of `url`, keeps nothing on disk and has no bridge to the app. */
export default function WebPage({ url, label, onLoadError }: WebPageProps): ReactElement {
  return (
    <WebView
      accessibilityLabel={label}
      source={{ uri: url }}
      incognito
      // The library hands any URL outside this list to the OS without asking the callback below.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={request => getOrigin(request.url) === getOrigin(url)}
      onError={onLoadError}
      onHttpError={onLoadError}
      onContentProcessDidTerminate={onLoadError}
      onRenderProcessGone={onLoadError}
      style={styles.page}
    />
  );
}

/** Returns the scheme and the whole authority, so that `https://ours@theirs/` is another origin. */
function getOrigin(url: string): string {
  return url.split('/', 3).join('/');
}

const styles = StyleSheet.create({
  page: { backgroundColor: colors.page },
});
