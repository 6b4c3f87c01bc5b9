export default function MobButton() {
  return null;
}
