import { tray } from "expo-notifications";

import { draftClaim, serveCustomer } from "#testing/customers";
import { kill, launch, press, screen, wait } from "#testing/phone";
import { sendPush } from "#testing/push";

test("Acceptance 10: setting a claim in review notifies the phone and updates its chip", async () => {
  const { claims } = serveCustomer();
  const move = (status, revision) =>
    sendPush({
      type: "claim.status",
      claimId: claims[0].id,
      boatName: "Morgane",
      status,
      revision,
    });
  const shown = () => tray.shown().map(({ content }) => content.title);
  await draftClaim();
  await press("claim-submit");
  await kill();
  await launch({ path: "claims" });
  await wait(1010);
  expect(screen.getByTestId("claim-chip")).toHaveTextContent("Submitted");

  await move("in_review", 2);
  expect(shown()).toEqual(["Morgane: In review"]);
  expect(screen.getByTestId("claim-chip")).toHaveTextContent("In review");

  // A change made while the app is closed arrives when it opens; the list's older answer does not undo it.
  await kill();
  await move("closed", 3);
  await launch({ path: "claims" });
  await wait(1010);
  expect(shown()).toEqual(["Morgane: Closed"]);
  expect(screen.getByTestId("claim-chip")).toHaveTextContent("Closed");
});
