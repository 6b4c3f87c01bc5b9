import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import reportError from "~/device/reportError";
import { shareFile } from "~/device/shareSheet";
import { loadViewShot } from "~/device/viewPicture";
import { answerReminders } from "~/stores/liveSharing";
import { refreshAge, usePosition } from "~/stores/position";

import CardStudio from "./CardStudio";

/** `share(photo)` makes a card of the present position and opens the share sheet. `studio` must be rendered. */
export default function useCardSharing() {
  const { t } = useTranslation("share");
  const navigation = useNavigation();
  const [{ subject, failed = false }, setState] = useState({});
  // A failure shows when a card is made, which tries again.
  useEffect(() => void loadViewShot().catch(() => {}), []);

  function share(photo) {
    refreshAge();
    const position = usePosition.getState();
    setState((state) =>
      state.subject ? state : { subject: { position, photo } },
    );
  }

  async function handOver(picture) {
    try {
      const { uri } = await picture;
      // Android's sheet may answer only when the user comes back from the other app.
      setState({});
      // The user has moved on, perhaps to a man overboard: the sheet must not cover that.
      if (!navigation.isFocused()) return;
      await shareFile({
        uri,
        name: "position.jpg",
        mimeType: "image/jpeg",
        uti: "public.jpeg",
        title: t("title"),
      });
      answerReminders();
    } catch (error) {
      reportError("sharing a position card", error);
      setState({ failed: true });
    }
  }

  return {
    share,
    failed,
    busy: Boolean(subject),
    studio: subject && <CardStudio {...subject} onPicture={handOver} />,
  };
}
