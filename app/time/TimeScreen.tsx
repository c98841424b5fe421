export default function TimeScreen() {
  return null;
}
