export default function wireShare() {
  return [];
}
