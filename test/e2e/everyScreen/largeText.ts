import { MAX_FONT_SCALE, MAX_TAB_LABEL_SCALE } from './appModules';
import { CHART_SELECTOR } from './measurePage';

/**
 * react-native-web ignores `maxFontSizeMultiplier`, so the lower limits are repeated here. It also
 * reports a `fontScale` of 1, from which the chart sizes its axes, so the chart's text is not scaled.
 */
const SCALE_RULES = `
  :root { --font-scale: ${MAX_FONT_SCALE}; }
  [data-testid="tab-bar"] { --font-scale: ${MAX_TAB_LABEL_SCALE}; }
  ${CHART_SELECTOR} { --font-scale: 1; }`;

/** Scales font sizes and line heights as a phone's largest text size does. Call it before the page loads. */
export async function simulateLargeText(page) {
  await page.addInitScript(scaleRules => {
    const styleSheet = new CSSStyleSheet();
    styleSheet.replaceSync(scaleRules);
    document.adoptedStyleSheets = [styleSheet];

    const { insertRule } = CSSStyleSheet.prototype;
    CSSStyleSheet.prototype.insertRule = function (rule, index) {
      const scaledRule = rule.replace(
        /(font-size|line-height): ?([\d.]+px)/g,
        '$1:calc($2 * var(--font-scale))',
      );
      return insertRule.call(this, scaledRule, index);
    };
  }, SCALE_RULES);
}
