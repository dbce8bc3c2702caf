import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useDevice } from '../../store/platform';
import { colors } from '../../theme';

type Props = { body: string; onPressLink: (url: string) => void };

/** With scripts off the document cannot report its height, so it scrolls inside this share of the window. */
const MIN_HEIGHT_RATIO = 0.6;

const STYLE_SHEET = `
  body { margin: 0; background: ${colors.page}; color: ${colors.main}; font: 16px/1.6 -apple-system, Roboto, sans-serif; overflow-wrap: anywhere; }
  body > :first-child { margin-top: 0; }
  h1, h2, h3, h4 { font-size: 1.1em; }
  a { color: ${colors.gold}; }
  blockquote { margin: 0; padding-left: 12px; border-left: 2px solid ${colors.gold}; }
  table { width: 100%; border-collapse: collapse; }
  th, td { padding: 6px; border: 1px solid ${colors.border}; text-align: left; }`;

export default function ArticleBody({ body, onPressLink }: Props): ReactElement {
  const { t } = useTranslation('news');
  const { HtmlView } = useDevice();
  const minHeight = useWindowDimensions().height * MIN_HEIGHT_RATIO;
  return (
    <View style={[styles.frame, { minHeight }]}>
      <HtmlView html={buildDocument(body)} label={t('article.body')} onPressLink={onPressLink} />
    </View>
  );
}

/** `body` was sanitised by the server. The policy still forbids every script and request. */
function buildDocument(body: string): string {
  return `<!doctype html>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="dark">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<style>${STYLE_SHEET}</style>
<body>${body}</body>`;
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1 },
});
