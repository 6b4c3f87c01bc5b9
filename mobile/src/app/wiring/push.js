export default function wirePush() {
  return [];
}
