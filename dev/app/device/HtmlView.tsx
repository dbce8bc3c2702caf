export default function HtmlView(): null {
  return null;
}
