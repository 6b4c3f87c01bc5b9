import { __read, ImageManipulator } from "expo-image-manipulator";

import {
  draftClaim,
  enterCode,
  keptPhotos,
  linkBoat,
  PHOTO,
  pickPhotos,
  restartAt,
  STORY,
} from "#testing/customers";
import { press, screen, server, type, wait } from "#testing/phone";
import { useClaimDrafts } from "~/stores/claimDrafts";

const UPLOAD = "POST /claims/:id/photos";
const shown = (testID) => screen.getByTestId(testID);
const after = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

function slowPhotos(ms = 500) {
  const { manipulate } = ImageManipulator;
  return jest
    .spyOn(ImageManipulator, "manipulate")
    .mockImplementation((uri) => {
      const context = manipulate(uri);
      const renderLater = () => after(ms).then(context.renderAsync);
      return Object.create(context, { renderAsync: { value: renderLater } });
    });
}

test("photos are upright, limited to ten, in sight while unsent, and retried under the same id", async () => {
  await draftClaim();
  await press("claim-photo-camera");
  await press("camera-shutter");
  expect(keptPhotos().map(__read)).toMatchObject([
    { format: "jpeg", width: 1600, height: 2133 },
  ]);
  await pickPhotos([{ ...PHOTO, jpegBytes: 10 * 1024 * 1024 + 1 }]);
  expect(screen.getByText(/over 10 MB/)).toBeOnTheScreen();
  await pickPhotos(Array(10).fill(PHOTO));
  expect(screen.getByText(/first ones were kept/)).toBeOnTheScreen();

  server.on(UPLOAD, () => ({ status: 503 }));
  await press("claim-submit");
  expect(shown("claim-status-unsent")).toHaveTextContent("10 photos not sent");
  expect(
    server.operator("GET", "/operator/claims").items[0].awaitedPhotoIds,
  ).toHaveLength(10);
  await restartAt("claims");
  expect(shown("claim-chip-unsent")).toHaveTextContent("10 photos not sent");

  server.off(UPLOAD);
  await wait(30_000);
  expect(screen.queryByTestId("claim-chip-unsent")).toBeNull();
  expect(server.rows("claimPhotos")).toHaveLength(10);
  const ids = server.received(UPLOAD).map(({ params }) => params.photoId);
  expect(new Set(ids).size).toBe(10);
});

test("an upload goes on while it progresses, and starts again once it has stalled", async () => {
  await draftClaim();
  await pickPhotos([PHOTO]);
  server.on(UPLOAD, () => new Promise(() => {}));
  await press("claim-submit");
  // A buffer takes the first 200 KB at once, and the link carries 20 kbit/s.
  server.on(UPLOAD, async ({ onUploadProgress }, real) => {
    for (const sent of [200_000, 400_000, 488_000]) {
      onUploadProgress(sent);
      await after(80_000);
    }
    return real();
  });
  await wait(320_000);
  expect(shown("claim-photo-state")).toHaveTextContent("Sent");
  expect(server.received(UPLOAD)).toHaveLength(2);
});

test.each([
  ["deleted", ["claim-discard", "claim-discard-confirm"], 0],
  ["submitted", ["claim-submit"], 2],
])(
  "a draft that is %s while its photos are being added does not come back",
  async (_how, presses, stored) => {
    await draftClaim();
    const slow = slowPhotos();
    await pickPhotos([PHOTO, PHOTO]);
    for (const testID of presses) await press(testID);
    await wait(3000);
    expect(slow).toHaveBeenCalledTimes(2);
    slow.mockRestore();
    expect(useClaimDrafts.getState().drafts).toEqual([]);
    expect([keptPhotos().length, server.rows("claimPhotos").length]).toEqual([
      stored,
      stored,
    ]);
  },
);

test("a photo that is ready after its draft was reopened erases nothing typed since", async () => {
  await draftClaim();
  const slow = slowPhotos(3000);
  await pickPhotos([PHOTO]);
  await press("header-back");
  await press("claim-row");
  await type("claim-description", "The pulpit is bent.");
  await wait(6000);
  slow.mockRestore();
  expect(useClaimDrafts.getState()).toMatchObject({
    drafts: [{ description: "The pulpit is bent." }],
    photos: [{ uploadState: "pending" }],
  });
});

test("deleting a draft that had in fact arrived keeps the claim and sends its photos", async () => {
  await draftClaim();
  await pickPhotos([PHOTO]);
  server.on("POST /claims", (_request, real) => Promise.reject(real()));
  server.on("GET /claims", () => Promise.reject());
  await press("claim-submit");
  await press("claim-unsent-close");
  await press("claim-discard");
  await press("claim-discard-confirm");
  expect(screen.getByText(/could not be reached/)).toBeOnTheScreen();

  server.off("GET /claims");
  await press("claim-discard-confirm");
  expect(shown("claim-photo-state")).toHaveTextContent("Sent");
  expect(server.rows("claimPhotos")).toHaveLength(1);
});

test("what a restored server lacks is sent again, or said to be missing", async () => {
  const stored = () => [
    server.rows("claims").length,
    server.rows("claimPhotos").length,
  ];
  await draftClaim();
  await pickPhotos([PHOTO]);
  await press("claim-submit");

  for (const table of ["claimPhotos", "claims"]) {
    server.clearTable(table);
    await restartAt("claims");
    expect(stored()).toEqual([1, 1]);
    expect(shown("claim-chip")).toHaveTextContent("Submitted");
  }

  // This backup is older than the account.
  for (const table of ["claims", "users"]) server.clearTable(table);
  await restartAt("account");
  await enterCode();
  await press("account-claims");
  expect(shown("claim-chip")).toHaveTextContent("To send again");
  await press("header-back");
  await linkBoat();
  await press("account-claims");
  expect(stored()).toEqual([1, 1]);
  expect(server.rows("claims")[0].description).toBe(STORY);
});
