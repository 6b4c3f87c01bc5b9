export default function wireDirectory() {
  return [];
}
