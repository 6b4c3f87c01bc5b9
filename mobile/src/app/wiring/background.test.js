import { BackgroundTaskResult } from "expo-background-task";
import { __choose } from "expo-image-picker";

import { draftClaim } from "#testing/customers";
import { desk, writeRequest } from "#testing/help";
import {
  launch,
  press,
  server,
  setAppState,
  setOnline,
  wait,
} from "#testing/phone";
import { runBackgroundTasks } from "#testing/push";
import { useClaimDrafts } from "~/stores/claimDrafts";
import { getOpenCase } from "~/stores/cases";

const UPLOAD = "POST /claims/:id/photos";

const after = (ms, answer) =>
  new Promise((resolve) => setTimeout(resolve, ms, answer));
const storeSlowly = ({ params }) =>
  after(3000, { data: { id: params.photoId } });
const requestStatus = () => getOpenCase().view?.status;
const photoState = () => useClaimDrafts.getState().photos[0].uploadState;

/** Puts the app away and gives it a turn. Answers what `read` gives as the turn ends, when the system may suspend it. */
async function turnInBackground(read, meanwhile) {
  await setAppState("background");
  const ended = jest.fn();
  runBackgroundTasks().then((results) => ended(results, read()));
  await wait();
  await meanwhile?.();
  await wait(8000);
  const [[results, found]] = ended.mock.calls;
  expect(results).toEqual([BackgroundTaskResult.Success]);
  return found;
}

async function failToSendRequest() {
  server.start();
  server.on("POST /assistance", () => ({ status: 503 }));
  await launch({ path: "help/request" });
  await writeRequest();
  await wait(5000);
}

async function submitWithPhoto(upload) {
  server.on(UPLOAD, upload);
  await draftClaim();
  __choose([{ width: 4000, height: 3000 }]);
  await press("claim-photo-gallery");
  await press("claim-submit");
}

test("a request that could not go is delivered while the app is put away", async () => {
  await failToSendRequest();
  server.off("POST /assistance");
  expect(await turnInBackground(requestStatus)).toBe("sent");
  expect(desk.cases()).toMatchObject([{ id: getOpenCase().id }]);
});

test("the turn also waits for an attempt that replaces its own", async () => {
  await failToSendRequest();
  server.on("POST /assistance", (_request, real) => after(3000, real()));
  const relink = () => setOnline(false).then(() => setOnline(true));
  expect(await turnInBackground(requestStatus, relink)).toBe("sent");
});

test("a claim's photo that failed is sent too", async () => {
  await submitWithPhoto(() => ({ status: 503 }));
  expect(photoState()).toBe("failed");
  server.on(UPLOAD, storeSlowly);
  expect(await turnInBackground(photoState)).toBe("done");
});

test("so is one whose upload was under way, and breaks", async () => {
  await submitWithPhoto(() => after(3000, { status: 503 }));
  expect(photoState()).toBe("pending");
  server.on(UPLOAD, storeSlowly);
  expect(await turnInBackground(photoState)).toBe("done");
});
