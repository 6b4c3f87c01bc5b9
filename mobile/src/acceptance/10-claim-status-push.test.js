import { tray } from "expo-notifications";

import { draftClaim } from "#testing/customers";
import { kill, launch, press, screen, server, wait } from "#testing/phone";

test("Acceptance 10: setting a claim in review notifies the phone and updates its chip", async () => {
  async function move(status) {
    const [{ id }] = server.rows("claims");
    server.operator("PATCH", `/operator/claims/${id}`, { status });
    await wait();
  }
  const shown = () => tray.shown().map(({ content }) => content.title);
  await draftClaim();
  await press("claim-submit");
  await kill();
  await launch({ path: "claims" });
  await wait(1010);
  expect(screen.getByTestId("claim-chip")).toHaveTextContent("Submitted");

  await move("in_review");
  expect(shown()).toEqual(["Morgane: In review"]);
  expect(screen.getByTestId("claim-chip")).toHaveTextContent("In review");

  // A change made while the app is closed arrives when it opens.
  await kill();
  await move("closed");
  await launch({ path: "claims" });
  await wait(1010);
  expect(shown()).toEqual(["Morgane: Closed"]);
  expect(screen.getByTestId("claim-chip")).toHaveTextContent("Closed");
});
