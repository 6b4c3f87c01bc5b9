import { act } from "@testing-library/react-native";
import { BackgroundTaskResult } from "expo-background-task";
import { __choose } from "expo-image-picker";

import { draftClaim, serveCustomer } from "#testing/customers";
import { openDesk, writeRequest } from "#testing/help";
import { launch, press, server, setAppState, wait } from "#testing/phone";
import { runBackgroundTasks } from "#testing/push";
import { useClaimDrafts } from "~/stores/claimDrafts";
import { useHelpLog } from "~/stores/helpLog";

/** Puts the app away, where its timers stop, and lets the system give it a turn. */
async function turnInBackground() {
  await setAppState("background");
  jest.clearAllTimers();
  expect(await act(runBackgroundTasks)).toEqual([BackgroundTaskResult.Success]);
}

test("a request that could not go is delivered while the app is put away", async () => {
  server.on("POST /assistance", () => ({ status: 503 }));
  await launch({ path: "help/request" });
  await writeRequest();
  await wait(5000);

  const desk = openDesk();
  await turnInBackground();
  const [{ id, status }] = useHelpLog.getState().entries;
  expect([...desk.keys()]).toEqual([id]);
  expect(status).toBe("sent");
});

test("so is a claim's photo", async () => {
  serveCustomer();
  server.on("POST /claims/:id/photos", () => ({ status: 503 }));
  await draftClaim();
  __choose([{ width: 4000, height: 3000 }]);
  await press("claim-photo-gallery");
  await press("claim-submit");
  const states = () =>
    useClaimDrafts.getState().photos.map(({ uploadState }) => uploadState);
  expect(states()).toEqual(["failed"]);

  server.on("POST /claims/:id/photos", ({ params }) => ({
    data: { id: params.photoId },
  }));
  await turnInBackground();
  expect(states()).toEqual(["done"]);
});
