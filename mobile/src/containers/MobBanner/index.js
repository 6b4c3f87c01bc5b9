export default function MobBanner() {
  return null;
}
