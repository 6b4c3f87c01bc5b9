import { useTranslation } from "react-i18next";

import { findProblems } from "#core/validation.js";
import { weatherQuerySchema } from "#core/weather/schemas.js";
import Button from "~/components/Button";
import EmptyState from "~/components/EmptyState";
import PositionNotice from "~/containers/PositionNotice";
import Screen from "~/containers/Screen";
import useTrust from "~/hooks/useTrust";

import Alerts from "./Alerts";
import Coverage from "./Coverage";
import ForecastTable from "./ForecastTable";
import GaleLink from "./GaleLink";
import Heading from "./Heading";
import useForecast from "./useForecast";

function Missing({ point, loading, problem, refresh }) {
  const { t } = useTranslation("weather");
  if (!point) {
    return (
      <EmptyState
        testID="weather-empty"
        icon="map-marker-question-outline"
        title={t("noPosition.title")}
        message={t("noPosition.message")}
      />
    );
  }
  if (!problem)
    return (
      <EmptyState
        testID="weather-loading"
        aria-busy
        icon="weather-windy"
        title={t("loading")}
      />
    );
  return (
    <EmptyState
      testID="weather-empty"
      icon="weather-cloudy-alert"
      title={t("none")}
      message={`${t(`problem.${problem}`)} ${t("meanwhile")}`}
    >
      <Button
        testID="weather-retry"
        label={t("common:retry")}
        busy={loading}
        onPress={refresh}
      />
    </EmptyState>
  );
}

function Forecast({ point, caution }) {
  const forecast = useForecast(point);
  const { snapshot, lookUp, greyed, alertsDoubt, now } = forecast;
  return (
    <Screen>
      {!point?.chosen && <PositionNotice offersVoyage />}
      {lookUp && (
        <Alerts
          lookUp={lookUp}
          point={point}
          doubt={alertsDoubt}
          caution={caution}
          now={now}
        />
      )}
      {snapshot && <Heading point={point} caution={caution} {...forecast} />}
      {lookUp && (
        <GaleLink steps={snapshot?.steps} alerts={lookUp.alerts} now={now} />
      )}
      {snapshot ? (
        <>
          <ForecastTable steps={snapshot.steps} greyed={Boolean(greyed)} />
          <Coverage snapshot={snapshot} />
        </>
      ) : (
        <Missing point={point} {...forecast} />
      )}
    </Screen>
  );
}

function BoatForecast() {
  const { fix, words } = useTrust();
  return <Forecast point={fix} caution={words.caution} />;
}

/** The forecast at the route's `lat` and `lon`, or without them at the boat. */
export default function Weather({ route }) {
  const { lat, lon } = route.params ?? {};
  if (
    lat === undefined ||
    findProblems(weatherQuerySchema, { lat, lon }).length > 0
  )
    return <BoatForecast />;
  return <Forecast key={`${lat} ${lon}`} point={{ lat, lon, chosen: true }} />;
}
