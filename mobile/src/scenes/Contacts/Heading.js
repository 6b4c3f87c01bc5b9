import Text from "~/components/Text";
import { SPACE } from "~/theme";

const SPACED = { marginTop: SPACE.s };

export default function Heading(props) {
  return (
    <Text
      variant="heading"
      role="heading"
      aria-level={2}
      style={SPACED}
      {...props}
    />
  );
}
