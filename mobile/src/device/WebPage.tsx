export type WebPageComponent = typeof WebPage;

export default function WebPage(): null {
  return null;
}
