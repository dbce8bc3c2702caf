export default function NewsScreen(): null {
  return null;
}
