import { mdiLanDisconnect, mdiVolumeOff } from "@mdi/js";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Banner, Button } from "../parts/index.js";
import { useAlarm, useSoundBlocked } from "../sound.js";

/** Says loudly that requests no longer reach this screen. `cause` is "lost" or "expired". */
export function CutOffWarning({ cause }) {
  const { t } = useTranslation();
  const [silenced, setSilenced] = useState(false);
  useAlarm("cutOff", !silenced);
  return (
    <Banner
      tone="emergency"
      icon={mdiLanDisconnect}
      data-testid="cut-off"
      action={
        !silenced && (
          <Button onClick={() => setSilenced(true)}>
            {t("cutOff.silence")}
          </Button>
        )
      }
    >
      <strong>{t(`cutOff.${cause}.title`)}</strong> {t(`cutOff.${cause}.text`)}
    </Banner>
  );
}

/** Browsers keep a page silent until it is touched, as after a reload. Any click will do. */
export function SoundWarning() {
  const { t } = useTranslation();
  return (
    useSoundBlocked() && (
      <Banner
        tone="warning"
        icon={mdiVolumeOff}
        action={<Button>{t("sound.enable")}</Button>}
      >
        {t("sound.blocked")}
      </Banner>
    )
  );
}
