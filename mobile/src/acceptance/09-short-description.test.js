import { draftClaim } from "#testing/customers";
import { press, screen, server } from "#testing/phone";

test("Acceptance 9: a description of 15 characters gets an error that requires 20", async () => {
  await draftClaim({ description: "Mast fell down." });
  await press("claim-submit");
  expect(screen.getByText(/at least 20 characters/)).toBeOnTheScreen();
  expect(server.received("POST /claims")).toEqual([]);
});
