import { useTranslation } from "react-i18next";

import FormText from "~/components/FormText";

const CODE = { autoCapitalize: "characters", autoCorrect: false };
const INPUTS = {
  name: { autoCapitalize: "words", autoCorrect: false },
  lengthM: { inputMode: "decimal" },
  mmsi: { inputMode: "numeric" },
  callSign: CODE,
  usualCrew: { inputMode: "numeric" },
  callbackNumber: { inputMode: "tel", autoComplete: "tel" },
  policyNumber: CODE,
};

/** One text field of the boat card, in a form from `useBoatCardForm`. */
export default function BoatCardField({ control, name }) {
  const { t } = useTranslation("help", { keyPrefix: `boat.fields.${name}` });
  return (
    <FormText
      testID={`boat-${name.replace(/[A-Z]/g, "-$&").toLowerCase()}`}
      control={control}
      name={name}
      label={t("label")}
      hint={t("hint", { defaultValue: "" })}
      {...INPUTS[name]}
    />
  );
}
