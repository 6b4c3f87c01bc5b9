import { useEffect, useEffectEvent, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { ThemeProvider } from "react-native-paper";

import { pictureOf } from "~/device/viewPicture";
import { build } from "~/device/build";
import makeTheme from "~/theme/makeTheme";

import PositionCard from "./PositionCard";

const WIDTH = 480;
// Whoever receives the card gets the same one, whatever this phone's theme, text size and screen.
const THEME = makeTheme("day", 1.25, build.brand);
// On a poor link, a card on the bare grid is better than no card.
const LONGEST_WAIT_MS = 3000;

/** Draws the card out of sight and, once its map and photo are in, gives `onPicture` the promise of its picture. */
export default function CardStudio({ position, photo, onPicture }) {
  const view = useRef(null);
  const [mapReady, setMapReady] = useState(false);
  const [photoReady, setPhotoReady] = useState(!photo);
  const [late, setLate] = useState(false);

  useEffect(() => {
    const timer = setTimeout(setLate, LONGEST_WAIT_MS, true);
    return () => clearTimeout(timer);
  }, []);

  const capture = useEffectEvent(() => onPicture(pictureOf(view.current)));
  const ready = late || (mapReady && photoReady);
  useEffect(() => {
    if (!ready) return undefined;
    const frame = requestAnimationFrame(() => capture());
    return () => cancelAnimationFrame(frame);
  }, [ready]);

  return (
    <View aria-hidden style={styles.offScreen}>
      <View ref={view} collapsable={false}>
        <ThemeProvider theme={THEME}>
          <PositionCard
            testID="share-picture"
            position={position}
            photo={photo}
            width={WIDTH}
            onMapReady={() => setMapReady(true)}
            onPhotoReady={() => setPhotoReady(true)}
          />
        </ThemeProvider>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  offScreen: {
    position: "absolute",
    top: 0,
    left: -4 * WIDTH,
    pointerEvents: "none",
  },
});
