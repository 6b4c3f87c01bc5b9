import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Logo from "~/components/Logo";
import Row from "~/components/Row";
import Section from "~/components/Section";
import Text from "~/components/Text";
import Screen from "~/containers/Screen";
import { build } from "~/device/build";
import useGoTo from "~/hooks/useGoTo";
import { setSimulating, usePosition } from "~/stores/position";
import { SPACE } from "~/theme";

import PrivacyRow from "./PrivacyRow";

// The screens of each group, with the key of their title and their icon.
const GROUPS = {
  insurer: {
    Contacts: ["directory:title", "card-account-phone-outline"],
    Claims: ["menu.Claims", "file-document-outline"],
    ClaimsService: ["directory:claimsService", "phone-outline"],
    Advice: ["menu.Advice", "lightbulb-on-outline"],
  },
  aboard: {
    Watch: ["menu.Watch", "anchor"],
    BoatCard: ["help:boat.title", "sail-boat"],
    HelpLog: ["menu.HelpLog", "phone-log-outline"],
    MobDrill: ["menu.MobDrill", "timer-outline"],
    MobHistory: ["menu.MobHistory", "history"],
  },
  app: {
    Account: ["menu.Account", "account-outline"],
    Settings: ["settings:title", "cog-outline"],
  },
};

// The demo's simulations, and the screen on which each is best seen.
const SIMULATIONS = [
  { id: "simulation", scenario: "voyage", screen: "Map" },
  { id: "simulation-drift", scenario: "drift", screen: "Watch" },
  { id: "simulation-overboard", scenario: "overboard", screen: "Map" },
];

const kebab = (name) => name.replace(/\B[A-Z]/g, "-$&").toLowerCase();

export default function Menu() {
  const { t } = useTranslation();
  const goTo = useGoTo();
  const simulating = usePosition((state) => state.simulating);

  function simulate({ scenario, screen }) {
    setSimulating(scenario);
    goTo(screen);
  }

  return (
    <Screen>
      {Object.entries(GROUPS).map(([group, screens]) => (
        <Section key={group} title={t(`menu.${group}`)}>
          {Object.entries(screens).map(([name, [title, icon]]) => (
            <Row
              key={name}
              testID={`menu-${kebab(name)}`}
              icon={icon}
              title={t(title)}
              onPress={() => goTo(name)}
            />
          ))}
          {group === "app" && <PrivacyRow />}
        </Section>
      ))}
      {build.demo && !simulating && (
        <Section title={t("demo")}>
          {SIMULATIONS.map((simulation) => (
            <Row
              key={simulation.id}
              testID={`menu-${simulation.id}`}
              icon="flask-outline"
              title={t(`menu.${simulation.id}`)}
              onPress={() => simulate(simulation)}
            />
          ))}
        </Section>
      )}
      <View style={styles.about}>
        <Logo size={48} />
        <Text variant="small" muted style={styles.words}>
          {t("menu.about", {
            insurer: build.insurer.name,
            version: build.version,
          })}
        </Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  about: { flexDirection: "row", alignItems: "center", gap: SPACE.m },
  words: { flex: 1 },
});
