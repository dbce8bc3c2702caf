export default function TradeScreen(): null {
  return null;
}
