import Text from "./Text";

/** Open or closed and until when, as core's `describeOpening` gives it. */
export default function OpenState({ opening, variant = "small", testID }) {
  if (!opening) return null;
  const { open, text, ownTime } = opening;
  return (
    <>
      <Text
        testID={testID}
        variant={variant}
        weight="bold"
        tone={open ? "success" : "warning"}
      >
        {text}
      </Text>
      {ownTime ? <Text variant="small">{ownTime}</Text> : null}
    </>
  );
}
