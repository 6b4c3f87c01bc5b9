import { act } from "@testing-library/react-native";
import { __choose } from "expo-image-picker";
import { requestPermissionsAsync, tray } from "expo-notifications";
import { shareAsync } from "expo-sharing";
import { sendSMSAsync } from "expo-sms";

import {
  gpsFix,
  kill,
  launch,
  NOW,
  OFF_BREST,
  press,
  screen,
  type,
  wait,
} from "#testing/phone";
import { developCard } from "#testing/share";

const MINUTE = 60_000;

async function open() {
  await launch({ path: "share" });
  await gpsFix({ ...OFF_BREST, speed: 5, course: 90 });
}

test("an old fix is labelled on the card, and a failure to share is shown", async () => {
  await open();
  await wait(15_000);
  shareAsync.mockRejectedValueOnce(new Error("No activity"));
  await press("share-send");
  expect((await developCard()).text).toContain("Last known position, 15 s old");
  expect(screen.getByTestId("share-failed")).toBeOnTheScreen();
});

test("the card leaves out the place in words once the boat may be far from it", async () => {
  await open();
  await wait(1500);
  expect(screen.getByTestId("share-card")).toHaveTextContent(/of Kermorvan/);
  await wait(3 * MINUTE);
  expect(screen.getByTestId("share-card")).not.toHaveTextContent(/Kermorvan/);
});

test("a card still being made never covers a man overboard", async () => {
  await open();
  await press("share-send");
  await press("mob-button");
  await developCard();
  expect(shareAsync).not.toHaveBeenCalled();
});

test("contacts and units from Settings outlive a restart and shape the text", async () => {
  await open();
  await press("share-add-contacts");
  await press("settings-speed-kmh");
  await press("settings-coordinates-dd");
  await press("settings-contact-add");
  await type("contact-phone", "home");
  await press("contact-save");
  expect(screen.getByTestId("contact-dialog")).toHaveTextContent(
    /This is needed.*6 to 17 digits/,
  );
  await type("contact-name", " Maëlle ");
  await type("contact-phone", "\u202a+33 (0)6 39\u201198 00 01\u202c");
  await press("contact-save");
  await kill();

  await open();
  await press("share-text");
  const [numbers, text] = sendSMSAsync.mock.calls[0];
  expect(numbers).toEqual(["+33639980001"]);
  expect(text).toMatch(
    /^My position: 48\.35833° N 004\.78750° W \(±5 m\), 0\.2 NM .* of Kermorvan.*14:03 UTC.* 18\.0 km\/h.* 48\.35833, -4\.78750$/,
  );
});

test("a contact without a number is kept, and is texted only once they have one", async () => {
  await open();
  await press("share-add-contacts");
  await press("settings-contact-add");
  await type("contact-name", "Yann");
  await press("contact-save");
  await kill();

  await open();
  expect(screen.queryByTestId("share-text")).toBeNull();
  await press("share-add-contacts");
  expect(screen.getByTestId("settings-contact")).toHaveTextContent(
    /Yann.*No number/,
  );
  await press("settings-contact");
  await type("contact-phone", "+33639980002");
  await press("contact-save");
  await press("settings-contact-add");
  await type("contact-name", "Anne");
  await press("contact-save");
  await kill();

  await open();
  expect(screen.getByText(/Opens a text to Yann\./)).toBeOnTheScreen();
  await press("share-text");
  expect(sendSMSAsync.mock.calls[0][0]).toEqual(["+33639980002"]);
});

describe("live sharing", () => {
  async function start(minutes) {
    await open();
    await press(`live-minutes-${minutes}`);
    await press("live-start");
  }

  test("ends after 12 hours even if the app is never opened again", async () => {
    await start(15);
    await kill();
    expect(tray.pending()).toHaveLength(48);
    expect(tray.pending().at(-1)).toMatchObject({
      content: { title: "Live sharing has stopped" },
      trigger: { date: NOW + 720 * MINUTE },
    });

    jest.setSystemTime(NOW + 720 * MINUTE);
    expect(tray.pending()).toEqual([]);
    await open();
    expect(screen.getByTestId("live-start")).toBeOnTheScreen();
    expect(tray.shown()).toEqual([]);
  });

  test("a tapped reminder waits for a live fix, makes one fresh card, and confirms no later one", async () => {
    await start(30);
    await kill();
    jest.setSystemTime(NOW + 61 * MINUTE);
    await act(async () => tray.tap(tray.shown()[1].identifier));
    await launch();
    await wait(4000);
    expect(shareAsync).not.toHaveBeenCalled();

    await gpsFix({ lat: 48.5, lon: -5 });
    expect((await developCard()).text).toContain("48° 30.000' N");
    expect([
      shareAsync.mock.calls.length,
      tray.shown().length,
      tray.pending().length,
    ]).toEqual([1, 0, 22]);

    jest.setSystemTime(NOW + 90 * MINUTE);
    await gpsFix({ lat: 48.51, lon: -5 });
    await wait(4000);
    await press("live-skip");
    expect(screen.queryByTestId("live-due")).toBeNull();
    expect(shareAsync).toHaveBeenCalledTimes(1);

    await press("live-stop");
    expect(tray.pending()).toEqual([]);
  });

  test("a reminder's card has the chosen photo, also after leaving the screen, or says that it has not", async () => {
    await start(15);
    __choose([{ width: 800, height: 600 }]);
    await press("share-photo-gallery");
    await press("header-back");
    jest.setSystemTime(NOW + 16 * MINUTE);
    await act(async () => tray.tap(tray.shown()[0].identifier));
    await gpsFix(OFF_BREST);
    expect(await developCard()).toEqual({
      hasPhoto: true,
      text: expect.stringMatching(/Marine Assistance[^]*of Kermorvan/),
    });

    await kill();
    jest.setSystemTime(NOW + 31 * MINUTE);
    await act(async () => tray.tap(tray.shown()[0].identifier));
    await launch();
    await gpsFix(OFF_BREST);
    await wait(4000);
    expect(screen.getByTestId("live-due")).toHaveTextContent(
      /photo was not kept/,
    );
    expect(shareAsync).toHaveBeenCalledTimes(1);
  });

  test("does not claim to run when notifications are refused", async () => {
    requestPermissionsAsync.mockResolvedValueOnce({ granted: false });
    await start(60);
    expect(screen.getByTestId("live-refused")).toBeOnTheScreen();
    expect(screen.queryByTestId("live-running")).toBeNull();
  });
});
