import { sendSMSAsync } from "expo-sms";

import { writeRequest } from "#testing/help";
import {
  gpsFix,
  launch,
  OFF_BREST,
  press,
  screen,
  setOnline,
  wait,
} from "#testing/phone";

test("Acceptance 5: offline, the SMS composer opens after 15 s with the ASSIST text", async () => {
  await launch();
  await setOnline(false);
  await gpsFix(OFF_BREST);
  await press("map-help");
  await press("help-request");
  await writeRequest();

  await wait(14_999);
  expect(screen.getByTestId("request-status")).toHaveTextContent(
    "Not sent yet",
  );
  expect(sendSMSAsync).not.toHaveBeenCalled();
  await wait(1);
  expect(sendSMSAsync.mock.calls).toEqual([
    [
      ["+33199001200"],
      "ASSIST towing 48.35833 -4.78750 2027-01-06T14:03:22Z POB 3 engine dead",
    ],
  ]);
});
