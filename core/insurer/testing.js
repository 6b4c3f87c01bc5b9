import demo from "./demo.json" with { type: "json" };

/**
 * For tests only: the demo profile with numbers and addresses that a release accepts. Its numbers
 * move one block out of the range kept for fiction, so never dial them.
 */
export const realProfile = () => ({
  ...JSON.parse(
    JSON.stringify(demo)
      .replaceAll("+3319900", "+3319901")
      .replaceAll("@example.com", "@insurer.localhost"),
  ),
  demo: false,
  name: "Test Insurance",
  privacyUrl: "https://insurer.localhost/privacy",
});
