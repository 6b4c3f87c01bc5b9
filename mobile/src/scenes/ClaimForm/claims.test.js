import AsyncStorage from "@react-native-async-storage/async-storage";
import { disk } from "expo-file-system";
import { __read } from "expo-image-manipulator";
import { __choose } from "expo-image-picker";
import { tray } from "expo-notifications";
import { getItemAsync, keychain } from "expo-secure-store";

import {
  draftClaim,
  enterCode,
  serveCustomer,
  STORY,
} from "#testing/customers";
import {
  gpsFix,
  kill,
  launch,
  OFF_BREST,
  press,
  screen,
  server,
  type,
  wait,
} from "#testing/phone";
import "#testing/push";

const PHOTO = { width: 4000, height: 3000 };
const UPLOAD = "POST /claims/:id/photos";
const keptPhotos = () =>
  [...disk.files.keys()].filter((uri) => uri.includes("claim-photos"));
const onDisk = () => JSON.stringify(AsyncStorage.__INTERNAL_MOCK_STORAGE__);

async function pick(pictures) {
  __choose(pictures);
  await press("claim-photo-gallery");
}

test("a draft survives a kill and a 401, and is then submitted with the position", async () => {
  const { claims, store } = serveCustomer();
  await draftClaim();
  await gpsFix(OFF_BREST);
  await press("claim-here");
  for (const picker of ["claim-date", "claim-time"]) {
    await press(picker);
    await press("claim-when-done");
  }
  expect(screen.getByTestId("claim-deadline")).toHaveTextContent(/13 Jan 2027/);
  expect(tray.pending()).toHaveLength(1);
  expect([...keychain.values()]).toContain("token-1");
  expect(onDisk()).not.toContain("token-1");

  await kill();
  await launch({ path: "claims" });
  await wait(2000);
  await press("claim-row");
  server.on("POST /claims", () => ({ status: 401, data: {} }));
  await press("claim-submit");
  await press("claim-open-account");
  await enterCode("000000");
  expect(screen.getByText(/code is wrong/)).toBeOnTheScreen();
  await type("sign-in-code", "123456");
  await press("sign-in-submit");

  server.on("POST /claims", store);
  await press("account-claims");
  await press("claim-row");
  await press("claim-submit");
  expect(server.received("POST /claims").at(-1).headers.Authorization).toBe(
    "Bearer token-2",
  );
  expect(claims).toMatchObject([{ description: STORY, lon: -4.7875 }]);
  expect(screen.getByTestId("claim-status")).toHaveTextContent("Submitted");
  expect(screen.queryByTestId("claim-unsent-edits")).toBeNull();
  expect(tray.pending()).toEqual([]);
});

test("text added after a lost answer is not dropped", async () => {
  const { store } = serveCustomer();
  await draftClaim();
  server.on("POST /claims", (request) => Promise.reject(store(request)));
  await press("claim-submit");
  await press("claim-unsent-close");
  await type("claim-description", `${STORY} The pulpit is bent.`);
  server.on("POST /claims", store);
  await press("claim-submit");
  expect(screen.getByTestId("claim-unsent-edits")).toHaveTextContent(/pulpit/);
});

test("photos are upright, limited to ten, and retried under the same id", async () => {
  serveCustomer();
  await draftClaim();
  await press("claim-photo-camera");
  await press("camera-shutter");
  expect(keptPhotos().map(__read)).toMatchObject([
    { format: "jpeg", width: 1600, height: 2133 },
  ]);

  await pick([{ ...PHOTO, jpegBytes: 10 * 1024 * 1024 + 1 }]);
  expect(screen.getByText(/over 10 MB/)).toBeOnTheScreen();
  await pick(Array(10).fill(PHOTO));
  expect(screen.getByText(/first ones were kept/)).toBeOnTheScreen();
  expect(keptPhotos()).toHaveLength(10);

  await press("claim-submit");
  expect(screen.getAllByText("Not sent")).toHaveLength(10);
  await kill();
  await launch({ path: "claims" });
  await wait(1000);
  server.on(UPLOAD, ({ params }) => ({ data: { id: params.photoId } }));
  await wait(30_000);
  await press("claim-row");
  expect(screen.getAllByText("Sent")).toHaveLength(10);
  const ids = server.received(UPLOAD).map(({ params }) => params.photoId);
  expect(new Set(ids).size).toBe(10);
});

test("signing out asks about a draft, then removes the customer's data and keeps a MOB", async () => {
  serveCustomer();
  await draftClaim();
  await pick([PHOTO]);
  await press("claim-submit");
  await kill();
  await launch({ path: "account" });
  await wait(1000);
  await press("account-sign-out");
  expect(screen.getByText("Lose what is not sent?")).toBeOnTheScreen();
  await press("account-sign-out-cancel");
  expect(keptPhotos()).toHaveLength(1);

  await press("mob-button");
  await press("header-back");
  await press("account-sign-out");
  await press("account-sign-out-confirm");
  expect(keptPhotos()).toEqual([]);
  expect(onDisk()).not.toMatch(/mooring|Morgane|skipper/);
  expect([...keychain.values()]).not.toContain("token-1");
  expect(
    server.received("POST /devices").at(-1).headers.Authorization,
  ).toBeFalsy();

  await kill();
  await launch();
  expect(screen.getByTestId("mob-elapsed")).toBeOnTheScreen();
});

test("deleting the account needs the server's word", async () => {
  serveCustomer();
  await draftClaim();
  await kill();
  await launch({ path: "account" });
  await press("account-delete");
  await press("account-delete-confirm");
  expect(screen.getByText(/could not be reached/)).toBeOnTheScreen();
  server.on("DELETE /account", () => ({ data: {} }));
  await press("account-delete-confirm");
  expect(screen.getByTestId("sign-in-email")).toBeOnTheScreen();
  expect(onDisk()).not.toContain("mooring");
});

test("the good reflexes open with no server and no account", async () => {
  await launch({ path: "advice", settings: { language: "fr" } });
  await press("advice-fire");
  expect(screen.getByText("base des flammes")).toBeOnTheScreen();
});

test("a keychain that fails at one start does not end the session", async () => {
  serveCustomer();
  await draftClaim();
  const restart = async () => {
    await kill();
    await launch({ path: "account" });
    await wait(2000);
  };

  await getItemAsync.withImplementation(
    () => Promise.reject(new Error("Could not decrypt the value")),
    restart,
  );
  expect(screen.getByTestId("sign-in-submit")).toBeOnTheScreen();
  await restart();
  expect(screen.queryByTestId("sign-in-submit")).toBeNull();
  expect(server.received("GET /claims").at(-1).headers.Authorization).toBe(
    "Bearer token-1",
  );
});
