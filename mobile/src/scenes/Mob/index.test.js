import { act, fireEvent, within } from "@testing-library/react-native";
import { speaker } from "expo-audio";
import { File } from "expo-file-system";
import { openURL } from "expo-linking";
import * as Location from "expo-location";
import { shareAsync } from "expo-sharing";
import { sendSMSAsync } from "expo-sms";

import { destination } from "#core/geo.js";
import {
  fallOverboard,
  holdEnd,
  isShown,
  jumpTo,
  sailTo,
  sentences,
  shown,
  skip,
  sleep,
  storedEvents,
} from "#testing/mob";
import {
  gpsFix,
  kill,
  launch,
  OFF_BREST,
  press,
  screen,
  wait,
} from "#testing/phone";
import { navigate } from "~/navigation/ref";
import { saveEmergencyContact } from "~/stores/emergencyContacts";
import { setSimulating } from "~/stores/position";

jest.mock("~/scenes/Menu", () => ({
  __esModule: true,
  default() {
    throw new Error("A broken screen");
  },
}));

const part = (text) => new RegExp(text.replace(/[.*()]/g, "\\$&"));

describe("the mark", () => {
  test("needs no speed or course, and is one event", async () => {
    await launch();
    await gpsFix({ lat: 60.2345, lon: 14.1234 });
    await press("mob-button");
    await press("mob-button");
    await wait(10_000);
    await gpsFix({ lat: 60.2346, lon: 14.1234, accuracy: 30 });

    expect(storedEvents()).toMatchObject([
      { lat: 60.2345, lon: 14.1234, marks: [{}] },
    ]);
    expect(shown("mob-lat")).toHaveTextContent("60° 14.070' N");
    expect(shown("mob-lon")).toHaveTextContent("014° 07.404' E");
    expect(shown("mob-bearing")).toHaveTextContent("180°");
    expect(shown("mob-metres")).toHaveTextContent("11 m");
    expect(isShown("mob-arrow")).toBe(false);
  });

  test("is the good fix, not the coarse one after it, and says how old that was", async () => {
    await launch();
    await gpsFix(OFF_BREST);
    await wait(14_000);
    await sailTo(700, { accuracy: 900 });
    await press("mob-button");

    expect(storedEvents()).toMatchObject([OFF_BREST]);
    expect(shown("mob-doubt")).toHaveTextContent(/15 s old, may be 50 m out/);
  });

  test("keeps its time when no position ever comes, and rescue can still be called", async () => {
    Location.watchPositionAsync.mockReturnValueOnce(new Promise(() => {}));
    await launch({ firstRun: true });
    await press("mob-button");

    expect(storedEvents()).toMatchObject([
      { lat: null, startedAt: "2027-01-06T14:03:22.000Z" },
    ]);
    expect(shown("mob-bearing")).toHaveTextContent("—");
    await press("mob-rescue-not-told");
    expect(shown("distress-mayday")).toHaveTextContent(
      /MAN OVERBOARD at 14:03 UTC/,
    );
    await press("script-call");
    expect(openURL).toHaveBeenCalledWith("tel:196");
  });

  test("can be made from a screen that crashed", async () => {
    const errors = jest.spyOn(console, "error").mockImplementation(() => {});
    await launch({ path: "menu" });
    await gpsFix(OFF_BREST);
    expect(isShown("crash")).toBe(true);
    await press("mob-button");
    await sailTo(25);
    errors.mockRestore();
    expect(shown("mob-metres")).toHaveTextContent("25 m");
  });

  test("takes the first fix that comes, and is labelled late", async () => {
    await launch();
    await press("mob-button");
    await wait(7000);
    await sailTo(0);
    await sailTo(50);

    expect(shown("mob-doubt")).toHaveTextContent(/taken 8 s late/);
    expect(shown("mob-metres")).toHaveTextContent("50 m");
  });

  test("stays when MOB is pressed again, and the further mark is on offer", async () => {
    await fallOverboard();
    await wait(3000);
    await sailTo(100);
    await press("mob-button");
    await sailTo(130);
    expect(shown("mob-metres")).toHaveTextContent("130 m");

    await press("mob-offer-accept");
    expect(shown("mob-target")).toHaveTextContent("To mark 2");
    expect(shown("mob-metres")).toHaveTextContent("30 m");
    expect(storedEvents()).toMatchObject([
      { ...OFF_BREST, marks: [OFF_BREST, {}] },
    ]);

    await press("mob-remove-2");
    await press("mob-remove-confirm");
    expect(shown("mob-metres")).toHaveTextContent("130 m");
    expect(storedEvents()).toMatchObject([{ marks: [OFF_BREST] }]);
  });

  test("gives its likely error after 9 min without GPS, on screen and by voice", async () => {
    await launch();
    await gpsFix({ ...OFF_BREST, speed: 3.087, course: 90 });
    skip(540_000);
    await press("mob-button");
    await wait(6000);
    const doubt = /9 min old, may be 1.7 km out/;
    expect(shown("mob-doubt")).toHaveTextContent(doubt);
    expect(shown("mob-accuracy")).toHaveTextContent(doubt);
    expect(sentences()[0]).toMatch(doubt);
  });

  test("of a real event is never placed by the simulation", async () => {
    await launch();
    await press("mob-button");
    await act(async () => setSimulating("voyage"));
    await wait(3000);
    expect(storedEvents()).toMatchObject([{ lat: null, status: "active" }]);
  });
});

describe("guidance", () => {
  test("gives the turn the short way round north, and none from an old fix", async () => {
    await fallOverboard();
    await press("mob-skip");
    const south = destination(OFF_BREST, 200, 180);
    const arrow = () =>
      screen.getByTestId("mob-arrow", { includeHiddenElements: true });
    await jumpTo(0, { ...south, course: 1 });
    expect(arrow()).toHaveStyle({ transform: [{ rotate: "-1deg" }] });
    await sailTo(0, { ...south, course: 359 });
    expect(arrow()).toHaveStyle({ transform: [{ rotate: "1deg" }] });
    await sailTo(0, { ...south, course: 40 });
    expect(shown("mob-turn")).toHaveTextContent("Turn left 40°");

    await wait(11_100);
    expect(shown("mob-state-old")).toHaveTextContent(
      "GPS lost: figures 11 s old",
    );
    expect(shown("mob-bearing")).toHaveTextContent("000°");
    expect(isShown("mob-turn")).toBe(false);
  });

  test("estimates the drift from a sighting, labelled, and leaves the mark alone", async () => {
    await fallOverboard();
    skip(299_000);
    await sailTo(154.33);
    await press("mob-seen");
    expect(shown("mob-drift")).toHaveTextContent("Set 090°, drift 1.0 kn");
    expect(shown("mob-drift-sources")).toHaveTextContent(
      "From the mark and a sighting.",
    );

    skip(299_000);
    await sailTo(0);
    expect(shown("mob-target")).toHaveTextContent("To the estimate");
    expect(shown("mob-bearing")).toHaveTextContent("090°");
    expect(shown("mob-metres")).toHaveTextContent("309 m");
    expect(shown("mob-lon")).toHaveTextContent("004° 47.250' W");

    await press("mob-unsee");
    expect(shown("mob-target")).toHaveTextContent("To the mark");
    expect(shown("mob-step-look")).toHaveTextContent(/Drifting for 10 min/);
  });

  test("keeps quiet while the MAYDAY is read, and holds its estimate still for a minute", async () => {
    await fallOverboard();
    skip(299_000);
    await sailTo(300);
    await press("mob-seen");
    await press("mob-rescue-not-told");
    const estimate = () =>
      screen.getByText(/^Estimated position/).props.children;
    const before = [estimate(), sentences().length];
    skip(50_000);
    await sailTo(300);
    expect([estimate(), sentences().length]).toEqual(before);
    skip(70_000);
    await sailTo(300);
    expect(estimate()).not.toBe(before[0]);
    expect(sentences()).toHaveLength(before[1] + 1);
  });

  test("says what became of a sighting when the GPS has turned weak", async () => {
    await fallOverboard();
    await wait(11_000);
    await sailTo(0, { accuracy: 400 });
    await press("mob-seen");
    expect(screen.getByText(/^Sighting recorded: 12 s old/)).toBeOnTheScreen();
    skip(200_000);
    await sailTo(0, { accuracy: 400 });
    await press("mob-seen");
    expect(screen.getByText(/too weak to record/)).toBeOnTheScreen();
  });

  test("texts the mark to the emergency contacts, once there are some", async () => {
    await fallOverboard();
    expect(isShown("mob-text-contacts")).toBe(false);
    await act(async () =>
      saveEmergencyContact({ name: "Anne", phone: "+33199005678" }),
    );
    await jumpTo(500);
    await press("mob-text-contacts");
    expect(sendSMSAsync).toHaveBeenCalledWith(
      ["+33199005678"],
      expect.stringMatching(
        /^MAN OVERBOARD: 48° 21.500' N.*004° 47.250' W \(±5 m\), 14:03 UTC\. [\d.]+ NM \S+ of .+\. Call sea rescue/,
      ),
    );
  });

  test("puts the casualty first on Distress, with one tap back", async () => {
    await fallOverboard();
    await jumpTo(500);
    await press("mob-call-rescue");

    expect(
      within(shown("distress-mob")).getByTestId("distress-mob-lon"),
    ).toHaveTextContent("004° 47.250' W");
    expect(shown("distress-mob-time")).toHaveTextContent(/14:03 UTC/);
    expect(shown("mob-banner")).toHaveTextContent(/270° · 500 m/);

    await press("mob-banner");
    await press("mob-recovery");
    expect(shown("mob-recovery-advice")).toHaveTextContent(/float, not swim/);
  });
});

describe("the end", () => {
  test("takes a 2 s press, can be undone, and leaves a record to export", async () => {
    await fallOverboard();
    await sailTo(40);
    await press("mob-end");
    await holdEnd(1900);
    await wait(1000);
    expect(storedEvents()).toMatchObject([{ status: "active" }]);

    await holdEnd();
    expect(storedEvents()).toMatchObject([{ status: "ended" }]);
    await press("mob-resume");
    await sailTo(80);
    expect(shown("mob-metres")).toHaveTextContent("80 m");
    expect(shown("mob-elapsed")).toHaveTextContent("00:06");

    await holdEnd();
    await kill();
    await launch({ path: "mob-history" });
    await press("mob-history-row");
    await press("mob-export");
    const gpx = await new File(shareAsync.mock.calls[0][0]).text();
    expect(gpx).toMatch(part('<wpt lat="48.358333" lon="-4.787500">'));
    expect(gpx).toMatch(
      part(`lon="${destination(OFF_BREST, 80, 90).lon.toFixed(6)}"`),
    );

    await press("mob-delete");
    await press("mob-delete-confirm");
    expect(storedEvents()).toEqual([]);
  });

  test("leaves the person in the summary's call, and yesterday's record as it was", async () => {
    await fallOverboard();
    await holdEnd();
    await jumpTo(900);
    await press("mob-after-distress");
    expect(shown("distress-mob-lon")).toHaveTextContent("004° 47.250' W");

    await kill();
    sleep(86_400_000);
    await launch({ path: "mob-history" });
    await press("mob-history-row");
    expect(shown("mob-time-taken")).toHaveTextContent("2 s");
    expect(isShown("mob-resume")).toBe(false);
  });

  test("is a question for a screen reader", async () => {
    await fallOverboard();
    fireEvent(shown("mob-end"), "accessibilityAction", {
      nativeEvent: { actionName: "activate" },
    });
    await wait();
    expect(storedEvents()).toMatchObject([{ status: "active" }]);
    await press("mob-end-confirm");
    expect(storedEvents()).toMatchObject([{ status: "ended" }]);
  });
});

describe("a drill", () => {
  async function startDrill() {
    await launch({ path: "mob-drill" });
    await gpsFix(OFF_BREST);
    await press("mob-drill-start");
  }

  test("has the same screen and sounds, calls nobody, and gives the time taken", async () => {
    await startDrill();
    expect(screen.getByText("DRILL: man overboard")).toBeOnTheScreen();
    expect(speaker.playing).toBe(true);
    await wait(4000);
    await sailTo(60);
    expect(shown("mob-metres")).toHaveTextContent("60 m");
    expect(sentences()[0]).toMatch(/^Drill\./);

    await press("mob-call-rescue");
    expect(shown("mob-rehearsal")).toHaveTextContent(
      /MAN OVERBOARD in position/,
    );
    expect(openURL).not.toHaveBeenCalled();
    await press("mob-rehearsal-close");

    await holdEnd();
    expect(shown("mob-time-taken")).toHaveTextContent("7 s");
    expect(isShown("mob-resume")).toBe(false);
  });

  test("leaves Distress and the MOB button real", async () => {
    await startDrill();
    await act(async () => navigate("Distress"));
    expect(isShown("distress-mob")).toBe(false);
    await press("distress-call-bar");
    expect(openURL).toHaveBeenCalledWith("tel:196");

    await press("mob-button");
    expect(isShown("mob-screen")).toBe(true);
    expect(screen.queryByText("DRILL: man overboard")).toBeNull();
    expect(storedEvents()).toMatchObject([
      { drill: true, status: "ended" },
      { drill: false, status: "active" },
    ]);
  });

  test("is ended by a restart, with its tracking", async () => {
    await startDrill();
    await kill();
    await launch();
    expect(isShown("map-speed")).toBe(true);
    expect(storedEvents()).toMatchObject([{ status: "ended" }]);
    await wait(11_000);
    expect(Location.system.tasks.size).toBe(0);
  });
});
