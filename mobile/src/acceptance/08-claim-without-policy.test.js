import { draftClaim } from "#testing/customers";
import { kill, launch, press, screen, server } from "#testing/phone";

test("Acceptance 8: with no policy, submitting asks to link one and the claim stays a draft", async () => {
  await draftClaim({ linked: false });
  await press("claim-submit");
  expect(screen.getByText("Link a policy first")).toBeOnTheScreen();
  expect(server.received("POST /claims")).toEqual([]);

  await kill();
  await launch({ path: "claims" });
  expect(screen.getByTestId("claim-chip")).toHaveTextContent("Draft");
});
