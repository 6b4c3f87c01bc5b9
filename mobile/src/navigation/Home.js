import { useIsFocused } from "@react-navigation/native";
import { useMemo, useState } from "react";

import Screen from "~/containers/Screen";
import MapScene from "~/scenes/Map";
import Onboarding from "~/scenes/Onboarding";
import { useStorageLoaded } from "~/stores/persistence";
import { useSettings } from "~/stores/settings";

/** The first screen: onboarding once, then the map. Under a deep link it waits to be seen. */
export default function Home() {
  const loaded = useStorageLoaded();
  const onboarded = useSettings((state) => state.onboarded);
  const focused = useIsFocused();
  const [seen, setSeen] = useState(focused);
  if (focused && !seen) setSeen(true);

  // The same element, so that React leaves the map alone when only the focus changes.
  const scene = useMemo(
    () => (onboarded ? <MapScene /> : <Onboarding />),
    [onboarded],
  );

  if (!seen) return null;
  if (!loaded) return <Screen />;
  return scene;
}
