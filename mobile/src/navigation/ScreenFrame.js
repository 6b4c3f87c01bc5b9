import { useIsFocused } from "@react-navigation/native";
import { ErrorBoundary } from "react-error-boundary";
import { View } from "react-native";

import CaseBanner from "~/containers/CaseBanner";
import MobBanner from "~/containers/MobBanner";
import SimulationBanner from "~/containers/SimulationBanner";
import StorageBanner from "~/containers/StorageBanner";
import WatchBanner from "~/containers/WatchBanner";
import reportError from "~/device/reportError";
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

const reportBanner = (error) => reportError("drawing a banner", error);

/** What surrounds every screen: header, banners, and a boundary that keeps its crash to itself. */
export default function ScreenFrame({ route, options, children }) {
  const focused = useIsFocused();
  const reportScene = (error) => reportError(`drawing ${route.name}`, error);
  // The role must not follow the focus: on the web it picks the element, and a new element mounts the whole screen again.
  return (
    <View role="main" style={FILL}>
      <Header
        title={options.title}
        tone={options.tone}
        home={route.name === "Map"}
      />
      {focused &&
        BANNERS.map((Banner, index) => (
          <ErrorBoundary key={index} fallback={null} onError={reportBanner}>
            <Banner />
          </ErrorBoundary>
        ))}
      <ErrorBoundary FallbackComponent={Crash} onError={reportScene}>
        {children}
      </ErrorBoundary>
    </View>
  );
}
