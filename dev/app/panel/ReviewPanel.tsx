export default function ReviewPanel(): null {
  return null;
}
