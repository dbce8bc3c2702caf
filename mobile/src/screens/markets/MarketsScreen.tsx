export default function MarketsScreen(): null {
  return null;
}
