import { useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import Notice from "~/components/Notice";
import Text from "~/components/Text";

import { dayAndClock } from "./days";

// The agency wraps its bulletins by hand, at a width that no phone has.
const reflowed = (text) => text.replace(/([^\n])\n(?!\n)/g, "$1 ");

function Alert({ alert, greyed, now }) {
  const { t, i18n } = useTranslation("weather");
  const [open, setOpen] = useState(false);
  const [from, until] = [alert.onset, alert.expires].map((time) =>
    dayAndClock(time, now, i18n.language),
  );
  const severe = alert.severity === "Extreme" || alert.severity === "Severe";
  const details = [alert.area, alert.description].filter(Boolean).join("\n\n");
  return (
    <Notice
      testID="weather-alert"
      tone={greyed ? "neutral" : severe ? "danger" : "warning"}
      icon="alert"
      title={alert.title}
      message={t(
        Date.parse(alert.onset) > now ? "alerts.coming" : "alerts.inForce",
        { from, until },
      )}
    >
      {open && (
        <Text variant="small" lang="en" accessibilityLanguage="en">
          {reflowed(details)}
        </Text>
      )}
      {details ? (
        <Button
          testID="weather-alert-details"
          outlined
          aria-expanded={open}
          label={t(open ? "alerts.hide" : "alerts.read")}
          onPress={() => setOpen(!open)}
        />
      ) : null}
    </Notice>
  );
}

/** The official alerts, or why there are none to show. Silence would read as an all-clear. */
export default function Alerts({
  snapshot: { alerts, alertsStatus },
  greyed,
  now,
}) {
  const { t } = useTranslation("weather");
  return (
    <>
      {alerts.map((alert, index) => (
        <Alert
          key={`${alert.title} ${index}`}
          alert={alert}
          greyed={greyed}
          now={now}
        />
      ))}
      {(alertsStatus !== "known" || alerts.length === 0) && (
        <Notice
          testID="weather-alerts-status"
          tone={alertsStatus === "unavailable" ? "warning" : "neutral"}
          title={t(`alerts.${alertsStatus}.title`)}
          message={t(`alerts.${alertsStatus}.message`)}
        />
      )}
    </>
  );
}
