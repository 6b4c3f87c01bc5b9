import { __read } from "expo-image-manipulator";
import { __choose } from "expo-image-picker";
import { shareAsync } from "expo-sharing";

import { gpsFix, launch, OFF_BREST, press, setOnline } from "#testing/phone";
import { developCard } from "#testing/share";

test("Acceptance 11: with a 12 MP photo, the share sheet gets one compressed image with the coordinates", async () => {
  await launch({ path: "share" });
  await setOnline(false);
  await gpsFix({ ...OFF_BREST, speed: 5, course: 90 });
  __choose([{ width: 4000, height: 3000 }]);
  await press("share-photo-gallery");
  await press("share-send");

  const { text, hasPhoto } = await developCard();
  expect(hasPhoto).toBe(true);
  expect(text.replaceAll("\u00a0", " ")).toContain(
    "48° 21.500' N\n004° 47.250' W\n0.2 NM south-east of Kermorvan light\nSpeed 9.7 kn · Course 090°",
  );
  expect(shareAsync).toHaveBeenCalledTimes(1);
  const [uri, options] = shareAsync.mock.calls[0];
  expect(__read(uri)).toMatchObject({ width: 1600, format: "jpeg" });
  expect(options.mimeType).toBe("image/jpeg");
});
