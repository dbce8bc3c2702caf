export type HtmlViewComponent = typeof HtmlView;

export default function HtmlView(): null {
  return null;
}
