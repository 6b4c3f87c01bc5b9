export default function wireHelp() {
  return [];
}
