import { useIsFocused } from "@react-navigation/native";
import { ErrorBoundary } from "react-error-boundary";
import { View } from "react-native";

import CaseBanner from "~/containers/CaseBanner";
import MobBanner from "~/containers/MobBanner";
import SimulationBanner from "~/containers/SimulationBanner";
import StorageBanner from "~/containers/StorageBanner";
import WatchBanner from "~/containers/WatchBanner";
import Crash from "~/scenes/Crash";

import Header from "./Header";

const FILL = { flex: 1 };
const BANNERS = [
  SimulationBanner,
  MobBanner,
  WatchBanner,
  CaseBanner,
  StorageBanner,
];

/** What surrounds every screen: header, banners, and a boundary that keeps its crash to itself. */
export default function ScreenFrame({ route, options, children }) {
  const focused = useIsFocused();
  return (
    <View role={focused ? "main" : undefined} style={FILL}>
      <Header
        title={options.title}
        tone={options.tone}
        home={route.name === "Map"}
      />
      {focused &&
        BANNERS.map((Banner, index) => (
          <ErrorBoundary key={index} fallback={null}>
            <Banner />
          </ErrorBoundary>
        ))}
      <ErrorBoundary FallbackComponent={Crash}>{children}</ErrorBoundary>
    </View>
  );
}
