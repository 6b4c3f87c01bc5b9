import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent } from "@testing-library/react-native";
import { getItemAsync, keychain } from "expo-secure-store";

import {
  draftClaim,
  keptPhotos,
  linkBoat,
  PHOTO,
  pickPhotos,
  restartAt,
  signIn,
  SKIPPER,
} from "#testing/customers";
import { writeRequest } from "#testing/help";
import {
  kill,
  launch,
  press,
  screen,
  server,
  setOnline,
  type,
  wait,
} from "#testing/phone";

const onDisk = () => JSON.stringify(AsyncStorage.__INTERNAL_MOCK_STORAGE__);

const answerLate = (_request, real) =>
  new Promise((resolve) => setTimeout(resolve, 5000, real()));

test("Enter pressed twice mails one code", async () => {
  server.start();
  server.on("POST /auth/code", answerLate);
  await launch({ path: "account" });
  await type("sign-in-email", SKIPPER);
  for (let presses = 0; presses < 2; presses += 1) {
    fireEvent(screen.getByTestId("sign-in-email"), "submitEditing");
    await wait(600);
  }
  expect(server.received("POST /auth/code")).toHaveLength(1);
});

test("a slow list does not bring back a boat that was unlinked meanwhile", async () => {
  await signIn();
  await linkBoat();
  server.on("GET /policies", answerLate);
  await restartAt("account");
  await press("policy-unlink");
  await press("policy-unlink-confirm");
  await wait(12_000);
  expect(screen.queryByTestId("policy-row")).toBeNull();
});

test("the code can be entered after leaving its step, and a spent one is not called wrong", async () => {
  server.start();
  await launch({ path: "account" });
  await type("sign-in-email", SKIPPER);
  await press("sign-in-submit");
  await restartAt("account");

  const code = server.codeFor(SKIPPER);
  await type("sign-in-code", code === "000000" ? "000001" : "000000");
  for (let tries = 0; tries < 5; tries += 1) await press("sign-in-submit");
  expect(screen.getByTestId("sign-in-failure")).toHaveTextContent(
    /code is wrong/,
  );
  await type("sign-in-code", code);
  await press("sign-in-submit");
  expect(screen.getByTestId("sign-in-failure")).toHaveTextContent(
    /five wrong tries/,
  );
});

test("signing out offline asks about a draft, keeps a MOB, and revokes the token once the link returns", async () => {
  await draftClaim();
  await pickPhotos([PHOTO]);
  const token = keychain.get("session");
  expect(onDisk()).not.toContain(token);
  await restartAt("account");
  await setOnline(false);
  await press("account-sign-out");
  expect(screen.getByText("Lose what is not sent?")).toBeOnTheScreen();
  await press("account-sign-out-cancel");
  expect(keptPhotos()).toHaveLength(1);

  await press("mob-button");
  await press("header-back");
  await press("account-sign-out");
  await press("account-sign-out-confirm");
  expect(keptPhotos()).toEqual([]);
  expect(onDisk()).not.toMatch(/line parted|Morgane|skipper@/);

  await kill();
  await launch();
  expect(screen.getByTestId("mob-elapsed")).toBeOnTheScreen();
  expect(server.rows("sessions")).toHaveLength(1);
  await setOnline(true);
  expect(server.rows("sessions")).toEqual([]);
  expect([...keychain.values()]).not.toContain(token);
});

test("signing out offers to clear a finished case and its note", async () => {
  await signIn();
  await restartAt("help/request");
  await writeRequest({ reason: "medical", note: "chest pain" });
  const [{ id }] = server.rows("cases");
  server.operator("PATCH", `/operator/assistance/${id}`, {
    status: "closed",
    outcome: "towed",
  });
  await restartAt("account");
  expect(onDisk()).toContain("chest pain");

  await press("account-sign-out");
  await press("clear-cases");
  await press("account-sign-out-confirm");
  expect(onDisk()).not.toContain("chest pain");
});

test("a boat that is already gone unlinks, and deleting the account needs the server's word", async () => {
  await signIn();
  await linkBoat();
  server.clearTable("policies");
  await press("policy-unlink");
  await press("policy-unlink-confirm");
  expect(screen.queryByTestId("policy-row")).toBeNull();

  await setOnline(false);
  await press("account-delete");
  await press("account-delete-confirm");
  expect(screen.getByText(/could not be reached/)).toBeOnTheScreen();
  await setOnline(true);
  await press("account-delete-confirm");
  expect(screen.getByTestId("sign-in-email")).toBeOnTheScreen();
  expect(server.rows("users")).toEqual([]);
});

test("a keychain that fails at one start does not end the session", async () => {
  await signIn();
  await getItemAsync.withImplementation(
    () => Promise.reject(new Error("Could not decrypt the value")),
    () => restartAt("account"),
  );
  expect(screen.getByTestId("sign-in-submit")).toBeOnTheScreen();
  await restartAt("account");
  expect(screen.getByTestId("account-email")).toHaveTextContent(/skipper/);
});
