import { Linking } from "react-native";

import { launch, press, screen } from "#testing/phone";
import { build } from "~/device/build";

test("the menu opens the privacy policy, or gives its address if no browser opens", async () => {
  build.insurer.privacyUrl = "https://insurer.localhost/privacy";
  await launch({ path: "menu" });
  Linking.openURL.mockResolvedValueOnce(true);
  await press("menu-privacy");
  expect(Linking.openURL).toHaveBeenCalledWith(build.insurer.privacyUrl);

  jest.spyOn(console, "warn").mockImplementationOnce(() => {});
  Linking.openURL.mockRejectedValueOnce(new Error("No browser"));
  await press("menu-privacy");
  expect(screen.getByText(/insurer\.localhost\/privacy/)).toBeOnTheScreen();
});
