import Screen from "~/containers/Screen";
import SignOut from "~/containers/SignOut";

import ChartStorage from "./ChartStorage";
import DeskSettings from "./DeskSettings";
import Display from "./Display";
import EmergencyContacts from "./EmergencyContacts";
import ErrorLog from "./ErrorLog";
import Units from "./Units";

export default function Settings() {
  return (
    <Screen>
      <EmergencyContacts />
      <Units />
      <Display />
      <DeskSettings />
      <ChartStorage />
      <ErrorLog />
      <SignOut testID="settings-sign-out" />
    </Screen>
  );
}
