import Screen from "~/containers/Screen";

import Desk from "./Desk";
import Display from "./Display";
import EmergencyContacts from "./EmergencyContacts";
import Units from "./Units";

export default function Settings() {
  return (
    <Screen>
      <EmergencyContacts />
      <Units />
      <Display />
      <Desk />
    </Screen>
  );
}
