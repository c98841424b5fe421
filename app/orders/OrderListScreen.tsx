export default function OrderListScreen() {
  return null;
}
