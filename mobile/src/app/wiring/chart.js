export default function wireChart() {
  return [];
}
