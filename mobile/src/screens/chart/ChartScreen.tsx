export default function ChartScreen(): null {
  return null;
}
