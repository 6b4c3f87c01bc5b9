import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";

import Screen from "~/containers/Screen";
import useGuidance from "~/hooks/useGuidance";
import { useMob } from "~/stores/mob";

import Guidance from "./Guidance";

export default function Mob({ navigation }) {
  const guidance = useGuidance();
  const id = guidance?.event.id;
  const loaded = useMob((state) => state.loaded);
  const [shownId, setShownId] = useState(id);
  if (id && id !== shownId) setShownId(id);

  // An event that ends gives way to its summary, and a link to no event to the map.
  useFocusEffect(
    useCallback(() => {
      if (id) return;
      if (shownId)
        navigation.replace("MobEvent", { id: shownId, justEnded: true });
      else if (loaded) navigation.popTo("Map");
    }, [id, loaded, navigation, shownId]),
  );

  return id ? <Guidance key={id} guidance={guidance} /> : <Screen />;
}
