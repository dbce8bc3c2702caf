export default function MarketPanel(): null {
  return null;
}
