import { useAppTheme } from "~/theme";

import Text from "./Text";

// Widths of Open Sans Bold, in ems, rounded up. All its digits are equally wide.
const EMS = [
  [/[ .,:']/, 0.3],
  [/[°"]/, 0.48],
  [/[\dES±/]/, 0.58],
  [/[a-ln-z]/, 0.66],
  [/[mMW—]/, 1],
];
const emsOf = (character) =>
  EMS.find(([pattern]) => pattern.test(character))?.[1] ?? 0.82;

/**
 * A value on one line, as large as `size` and the text scale allow within
 * `width` points, so it is never cut. Values that should share one size pass
 * the longest of them as `fit`.
 */
export default function Figure({
  children,
  size,
  width,
  fit = children,
  style,
  ...props
}) {
  const { fontScale } = useAppTheme();
  const ems = [...fit].reduce((sum, character) => sum + emsOf(character), 0);
  const fontSize = Math.floor(
    Math.min(size * Math.max(1, fontScale), width / ems),
  );
  return (
    <Text
      size={fontSize}
      maxScale={1}
      weight="bold"
      numberOfLines={1}
      style={[{ fontSize, lineHeight: Math.ceil(fontSize * 1.25) }, style]}
      {...props}
    >
      {children}
    </Text>
  );
}
