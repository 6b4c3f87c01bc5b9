export default function wireCustomers() {
  return [];
}
