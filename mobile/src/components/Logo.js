import { Image } from "react-native";

import { useAppTheme } from "~/theme";

/** The insurer's logo on its white tile. There is none at night, or if the profile gives none. */
export default function Logo({ size }) {
  const { brand, name } = useAppTheme();
  if (!brand.logo || name === "night") return null;
  return (
    <Image
      aria-hidden
      testID="logo"
      source={{ uri: brand.logo }}
      style={{ width: size, height: size, borderRadius: size / 5 }}
    />
  );
}
