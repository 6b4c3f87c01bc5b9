import { useState } from "react";
import { useTranslation } from "react-i18next";

import { formatAge, formatDistance } from "#core/format/index.js";
import { distanceM } from "#core/geo.js";
import Button from "~/components/Button";
import Notice from "~/components/Notice";
import Text from "~/components/Text";

import { dayAndClock } from "./days";

// The agency wraps its bulletins by hand, at a width that no phone has.
const reflowed = (text) => text.replace(/([^\n])\n(?!\n)/g, "$1 ");

function periodOf({ onset, expires, openEnded }, now) {
  if (Date.parse(onset) > now) return openEnded ? "comingOpenEnded" : "coming";
  if (!openEnded) return "inForce";
  return Date.parse(expires) > now ? "openEnded" : "lapsed";
}

// An alert keeps its colour when the forecast is greyed: being offline does not lift a gale.
function Alert({ alert, now }) {
  const { t, i18n } = useTranslation("weather");
  const [open, setOpen] = useState(false);
  const [from, until, listed] = [
    alert.onset,
    alert.expires,
    alert.lastListedAt,
  ].map((time) => time && dayAndClock(time, now, i18n.language));
  const severe = alert.severity === "Extreme" || alert.severity === "Severe";
  const details = [alert.area, alert.description].filter(Boolean).join("\n\n");
  return (
    <Notice
      testID="weather-alert"
      tone={severe ? "danger" : "warning"}
      icon="alert"
      title={alert.title}
      message={[
        t(`alerts.${periodOf(alert, now)}`, { from, until }),
        listed && t("alerts.lastListed", { time: listed }),
      ]
        .filter(Boolean)
        .join("\n")}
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
          label={t(open ? "alerts.hide" : "alerts.read")}
          onPress={() => setOpen(!open)}
        />
      ) : null}
    </Notice>
  );
}

/** The official alerts, and any `doubt` about the list or `caution` about the position. Silence would read as an all-clear. */
export default function Alerts({ lookUp, point, doubt, caution, now }) {
  const { t, i18n } = useTranslation("weather");
  const { alerts, fetchedAt } = lookUp;
  const whenEmpty = caution ? "noPosition" : "none";
  const status = doubt ?? (alerts.length === 0 && whenEmpty);
  const facts = {
    time: dayAndClock(fetchedAt, now, i18n.language),
    age: formatAge(Math.max(0, now - Date.parse(fetchedAt)), i18n),
    distance: point && formatDistance(distanceM(lookUp, point), i18n),
  };
  return (
    <>
      {alerts.map((alert, index) => (
        <Alert key={`${alert.title} ${index}`} alert={alert} now={now} />
      ))}
      {status && (
        <Notice
          testID="weather-alerts-status"
          tone={
            status === "none" || status === "not_covered"
              ? "neutral"
              : "warning"
          }
          title={t(`alerts.${status}.title`, facts)}
          message={t(`alerts.${status}.message`, facts)}
        />
      )}
    </>
  );
}
