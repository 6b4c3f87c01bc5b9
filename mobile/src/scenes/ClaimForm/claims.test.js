import { act } from "@testing-library/react-native";
import { getPermissionsAsync, tray } from "expo-notifications";

import {
  draftClaim,
  enterCode,
  linkBoat,
  restartAt,
  signIn,
  STORY,
} from "#testing/customers";
import {
  gpsFix,
  launch,
  OFF_BREST,
  press,
  screen,
  server,
  setOnline,
  type,
  wait,
} from "#testing/phone";
import { refreshClaims } from "~/stores/claims";

const shown = (testID) => screen.getByTestId(testID);

test("a draft survives a kill and an ended session, and is then submitted with the position", async () => {
  await draftClaim();
  await gpsFix(OFF_BREST);
  await press("claim-here");
  for (const picker of ["claim-date", "claim-time"]) {
    await press(picker);
    await press("claim-when-done");
  }
  expect(shown("claim-deadline")).toHaveTextContent(/13 Jan 2027/);
  expect(tray.pending()).toHaveLength(1);

  await restartAt("claims");
  await press("claim-row");
  server.clearTable("sessions");
  await press("claim-submit");
  await press("claim-open-account");
  await enterCode();
  await press("account-claims");
  await press("claim-row");
  await press("claim-submit");
  expect(server.rows("claims")).toMatchObject([
    {
      description: STORY,
      lon: -4.7875,
      utcOffsetMinutes: 0 - new Date().getTimezoneOffset(),
    },
  ]);
  expect(shown("claim-status")).toHaveTextContent("Submitted");
  expect(screen.queryByTestId("claim-unsent-edits")).toBeNull();
  expect(screen.getByText("Claims service")).toBeOnTheScreen();
  expect(tray.pending()).toEqual([]);
});

test("a draft whose boat stops being verified stays a draft, and says why", async () => {
  server.start();
  server.importRegister(
    "policy,boat,email\nA-1,Iroise,skipper@example.com\nA-2,Iroise,skipper@example.com",
  );
  await signIn();
  await linkBoat("A-1", "Iroise");
  await press("policy-add");
  await linkBoat("A-2", "Iroise");
  await press("account-claims");
  await press("claims-declare");
  const { id } = server
    .rows("policies")
    .find(({ policyNumber }) => policyNumber === "A-2");
  expect(shown(`claim-boat-${id}`)).toHaveTextContent("Iroise · A-2");
  await press(`claim-boat-${id}`);
  await press("claim-type-storm");
  await type("claim-description", STORY);

  server.operator("PATCH", `/operator/policies/${id}`, { status: "refused" });
  await restartAt("claims");
  await press("claim-row");
  expect(shown("claim-boat-gone")).toHaveTextContent(
    /Iroise is no longer verified/,
  );
  await press("claim-submit");
  expect(shown("claim-unsent")).toHaveTextContent(
    /no longer verified.*kept as a draft/,
  );
  expect(server.received("POST /claims")).toEqual([]);
});

test("a draft finds its boat again once the same policy is linked anew", async () => {
  await draftClaim();
  server.clearTable("policies");
  await restartAt("account");
  await linkBoat();
  await press("account-claims");
  await press("claim-row");
  expect(screen.queryByTestId("claim-boat-gone")).toBeNull();
  await press("claim-submit");
  expect(server.rows("claims")).toMatchObject([{ boatName: "Morgane" }]);
});

test("a list that could not be fetched is not called empty", async () => {
  await signIn();
  server.on("GET /claims", () => Promise.reject());
  await press("account-claims");
  expect(shown("claims-stale")).toBeOnTheScreen();
  expect(screen.queryByText("No claims yet")).toBeNull();
});

test("a claim whose answer was lost is not called unsent, and text added since is kept", async () => {
  await draftClaim();
  await setOnline(false);
  await press("claim-submit");
  expect(shown("claim-unsent")).toHaveTextContent(/^Not submitted/);
  await press("claim-unsent-close");
  await setOnline(true);

  server.on("POST /claims", (_request, real) => Promise.reject(real()));
  server.on("GET /claims", () => Promise.reject());
  await press("claim-submit");
  expect(shown("claim-unsent")).toHaveTextContent(/^Not confirmed/);
  await press("claim-unsent-close");
  await type("claim-description", `${STORY} The pulpit is bent.`);
  server.off("POST /claims");
  await press("claim-submit");
  expect(shown("claim-unsent-edits")).toHaveTextContent(/pulpit/);
});

test("a list that was read before a claim arrived does not make it a plain draft", async () => {
  await draftClaim();
  const after = (ms) => new Promise((resolve) => setTimeout(resolve, ms));
  server.on("POST /claims", (_request, real) =>
    after(2000).then(() => Promise.reject(real())),
  );
  await press("claim-submit");
  server.on("GET /claims", (_request, real) => {
    server.on("GET /claims", () => Promise.reject());
    const emptyList = real();
    return after(4000).then(() => emptyList);
  });
  await act(async () => void refreshClaims());
  await wait(5000);
  expect(shown("claim-unsent")).toHaveTextContent(/^Not confirmed/);
});

test("a position pasted into one field fills both, and a refusal gives its cause", async () => {
  await draftClaim();
  await type("claim-lon", "48°21',500 Nord 4° 47,25' Ouest");
  expect(shown("claim-lat").props.value).toBe("48° 21.500' N");
  expect(shown("claim-lon").props.value).toBe("004° 47.250' W");
  await type("claim-lon", "4 47.25");
  await press("claim-submit");
  expect(screen.getByText(/Add the hemisphere/)).toBeOnTheScreen();
});

test("the claims screens say when policies cannot be checked, or notifications shown", async () => {
  await draftClaim({ linked: false });
  server.on("GET /policies", () => ({
    status: 500,
    data: { message: "Failed" },
  }));
  await press("claim-submit");
  expect(shown("claim-unsent")).toHaveTextContent(/could not be checked/);
  await press("claim-open-account");
  expect(shown("policies-failed")).toBeOnTheScreen();
  expect(screen.queryByText(/Link your policy/)).toBeNull();

  getPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await press("account-claims");
  await press("claim-notifications-allow");
  expect(screen.queryByTestId("claim-notifications-off")).toBeNull();
});

test("the good reflexes open with no server and no account", async () => {
  await launch({ path: "advice", settings: { language: "fr" } });
  await press("advice-fire");
  await wait();
  expect(screen.getByText("base des flammes")).toBeOnTheScreen();
});
