export default function Casualty() {
  return null;
}
