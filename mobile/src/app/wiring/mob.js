export default function wireMob() {
  return [];
}
