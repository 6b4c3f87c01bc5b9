import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { spokenPosition, unbroken } from "#core/format/index.js";
import { radioScript } from "#core/rescue/script.js";
import Button from "~/components/Button";
import Choice from "~/components/Choice";
import Text from "~/components/Text";
import Screen from "~/containers/Screen";
import useMobCasualty from "~/hooks/useMobCasualty";
import usePlace from "~/hooks/usePlace";
import useRadioBoat from "~/hooks/useRadioBoat";
import useTrust from "~/hooks/useTrust";

import CallButton from "./CallButton";

const NAMES = { mayday: "MAYDAY", panpan: "PAN-PAN" };
const LANGUAGES = [
  { value: "fr", label: "Français" },
  { value: "en", label: "English" },
];
const LINES = { gap: 4 };
// Digits that change while they are being read out make a position that never was.
const KEEP_POSITION_MS = 60_000;

// A latitude or a longitude is read in one breath, so it stays on one line.
const COORDINATE = /\d+° [\d.,]+' [A-Z]/g;
const keepWhole = (line) => line.replace(COORDINATE, unbroken);

/** The boat's `{ fix, trust }`, kept still for a minute at a time while it is sure. */
function useSteadyPosition() {
  const position = useTrust();
  const [kept, keep] = useState(position);
  if (!position.trust.sure) return position;
  const isFresh =
    kept.trust.sure &&
    position.fix.receivedAt - kept.fix.receivedAt < KEEP_POSITION_MS;
  if (!isFresh) keep(position);
  return isFresh ? kept : position;
}

/** The words to say on the radio. The route may give a `kind`, a `reason`, a `situation` and an `eventId`. */
export default function Script({ route }) {
  const { t, i18n } = useTranslation("distress", { keyPrefix: "script" });
  const { kind: asked, eventId, reason, situation } = route.params ?? {};
  const [kind, setKind] = useState(asked === "panpan" ? asked : "mayday");
  const [language, setLanguage] = useState(i18n.language);
  const position = useSteadyPosition();
  const casualty = useMobCasualty(eventId);
  const boat = useRadioBoat();
  const isAboutCasualty = kind === "mayday" && casualty?.last.trust.known;
  const point = isAboutCasualty ? casualty.last : position.fix;
  const { errorM } = (isAboutCasualty ? casualty.last : position).trust;
  const place = usePlace(
    { ...point, accuracyM: errorM },
    { language, spoken: true },
  );
  const lines = radioScript({
    kind,
    language,
    boat,
    position,
    casualty,
    place,
    reason,
    situation,
  });
  const other = kind === "mayday" ? "panpan" : "mayday";
  const actions = (
    <>
      <Button
        testID={`script-kind-${other}`}
        size="tab"
        outlined
        icon="swap-horizontal"
        label={NAMES[other]}
        accessibilityHint={t(`when.${other}`)}
        onPress={() => setKind(other)}
      />
      <CallButton testID="script-call" size="tab" />
    </>
  );
  return (
    <Screen actions={actions}>
      <Text variant="small" weight="semibold" maxScale={1.3} tone="danger">
        {t(kind === "mayday" ? "button" : "when.panpan")}
      </Text>
      <View testID="distress-mayday" style={LINES}>
        {lines.map((line, index) => (
          <Text
            key={index}
            accessibilityLanguage={language}
            variant="title"
            size={20}
          >
            {keepWhole(line)}
          </Text>
        ))}
      </View>
      <Text variant="strong">{t("repeat")}</Text>
      {point && (
        <Text testID="script-digits" accessibilityLanguage={language}>
          {[
            t("digits"),
            ...Object.values(spokenPosition(point, language)),
          ].join("\n")}
        </Text>
      )}
      <Choice
        testID="distress-script"
        options={LANGUAGES}
        value={language}
        onChange={setLanguage}
      />
    </Screen>
  );
}
