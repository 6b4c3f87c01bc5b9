import { doubleTap, launch, press, screen, type } from "#testing/phone";
import { useEmergencyContacts } from "~/stores/emergencyContacts";
import { useSettings } from "~/stores/settings";

test("a bounce on a dialog's Save changes no setting beneath it", async () => {
  await launch({ path: "settings" });
  await press("settings-contact-add");
  await type("contact-name", "Home");
  await doubleTap("contact-save", "settings-speed-kmh");
  expect(useEmergencyContacts.getState().contacts).toHaveLength(1);
  expect(useSettings.getState().speedUnit).toBe("kn");
});

test("a bounce on Start does not stop live sharing", async () => {
  await launch({ path: "share" });
  await doubleTap("live-start", "live-stop");
  expect(screen.getByTestId("live-running")).toBeOnTheScreen();
});
