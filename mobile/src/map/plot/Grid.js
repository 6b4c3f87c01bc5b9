import { memo } from "react";
import { useTranslation } from "react-i18next";
import { Path } from "react-native-svg";

import { gridLines } from "#core/chart/grid.js";

import { FONTS, useAppTheme } from "~/theme";

import { HaloText } from "../symbols";

// Labels keep out of the corners, and clear of the legend.
const CLEAR = { top: 30, bottom: 44, right: 70 };

/** Parallels and meridians, labelled along the left and top edges. */
function Grid({ view, coordFormat, colours }) {
  const { language } = useTranslation().i18n;
  const { parallels, meridians } = gridLines(view, { language, coordFormat });
  const font = {
    fill: useAppTheme().colors.muted,
    halo: `${colours.tiles.sea}cc`,
    fontSize: 10,
    fontFamily: FONTS.regular,
  };
  const lines = [
    ...parallels.map(({ y }) => `M0 ${y.toFixed(1)}H${view.width}`),
    ...meridians.map(({ x }) => `M${x.toFixed(1)} 0V${view.height}`),
  ];
  return (
    <>
      <Path
        testID="plot-grid"
        d={lines.join("")}
        stroke={colours.grid}
        fill="none"
      />
      {parallels
        .filter(({ y }) => y > CLEAR.top && y < view.height - CLEAR.bottom)
        .map(({ y, label }) => (
          <HaloText key={label} {...font} x={4} y={y - 3}>
            {label}
          </HaloText>
        ))}
      {meridians
        .filter(({ x }) => x < view.width - CLEAR.right)
        .map(({ x, label }) => (
          <HaloText key={label} {...font} x={x + 3} y={12}>
            {label}
          </HaloText>
        ))}
    </>
  );
}

export default memo(Grid);
