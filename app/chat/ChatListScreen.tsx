export default function ChatListScreen() {
  return null;
}
