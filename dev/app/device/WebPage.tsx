export default function WebPage(): null {
  return null;
}
