export default function RequestBanner() {
  return null;
}
