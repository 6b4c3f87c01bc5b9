import CallDesk from "~/containers/CallDesk";
import CentreRow from "~/containers/CentreRow";
import { SeaRescueAction } from "~/containers/SeaRescue";

import ContactRow from "./ContactRow";
import Freshness from "./Freshness";
import Heading from "./Heading";
import LocalHeading from "./LocalHeading";
import NearestRescue from "./NearestRescue";

const DRAW = {
  contact: ({ contact, distanceM }, tools) => (
    <ContactRow contact={contact} distanceM={distanceM} tools={tools} />
  ),
  centre: ({ centre }) => (
    <CentreRow testID={`contact-centre-${centre.id}`} centre={centre} />
  ),
  group: ({ name }, { clock }) => <Heading>{name[clock.language]}</Heading>,
  localHeading: () => <LocalHeading />,
  centresHeading: (_row, { t }) => <Heading>{t("rescue.centres")}</Heading>,
  nearestCentres: (_row, { goTo }) => <NearestRescue goTo={goTo} />,
  distress: () => <SeaRescueAction testID="contacts-danger" />,
  desk: (_row, { t }) => (
    <CallDesk testID="contacts-call-desk" when={t("search.askDesk")} />
  ),
  noMatch: (_row, { t }) => (
    <Heading testID="contacts-empty">{t("search.none")}</Heading>
  ),
  freshness: () => <Freshness />,
};

/** Draws a row of rows.js. `tools` is `{ clock, goTo, t }`, which all rows share. */
export default function drawRow(row, tools) {
  return DRAW[row.type](row, tools);
}
