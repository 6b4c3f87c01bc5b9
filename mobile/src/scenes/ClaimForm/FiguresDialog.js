import { useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import CountField from "~/components/CountField";
import Dialog from "~/components/Dialog";
import Notice from "~/components/Notice";

import { FIGURES } from "./figures";

const fits = (text, { min, max }) =>
  /^\d+$/.test(text) && Number(text) >= min && Number(text) <= max;

const mapValues = (object, change) =>
  Object.fromEntries(
    Object.entries(object).map(([name, value]) => [name, change(value)]),
  );

/** The date or the time, by `part`, as figures to step or type. They are kept on closing, if they make sense. */
export default function FiguresDialog({ part, time, onChange, onClose }) {
  const { t } = useTranslation("customers", { keyPrefix: "form" });
  const { ranges, read, write } = FIGURES[part];
  const [fields] = useState(() => Object.entries(ranges(Date.now())));
  const [typed, setTyped] = useState(() => mapValues(read(time), String));
  const inRange = fields.every(([name, range]) => fits(typed[name], range));
  const chosen = inRange ? write(time, mapValues(typed, Number)) : null;

  function close() {
    if (chosen) onChange(chosen);
    onClose();
  }

  return (
    <Dialog
      testID="claim-when"
      title={t(part)}
      action={
        <Button
          testID="claim-when-done"
          label={t("done")}
          disabled={!chosen}
          onPress={close}
        />
      }
      onDismiss={close}
    >
      {inRange && !chosen && (
        <Notice tone="danger" message={t("figures.noSuchDay")} />
      )}
      {fields.map(([name, range]) => {
        const label = t(`figures.${name}`);
        return (
          <CountField
            key={name}
            {...range}
            testID={`claim-when-${name}`}
            label={label}
            fewerLabel={t("figures.earlier", { label })}
            moreLabel={t("figures.later", { label })}
            value={typed[name]}
            error={
              fits(typed[name], range) ? undefined : t("figures.range", range)
            }
            onChangeText={(text) => setTyped({ ...typed, [name]: text })}
          />
        );
      })}
    </Dialog>
  );
}
