export default function InboxNotifier(): null {
  return null;
}
