import { Platform } from "react-native";

import ROUTES from "./routes";

// The server puts the web app under /app/.
const BASE = Platform.OS === "web" ? "app/" : "";

export default {
  prefixes: ["marineassistance://"],
  config: {
    path: BASE || undefined,
    initialRouteName: "Map",
    screens: Object.fromEntries(
      ROUTES.map(({ name, path, parse }) => [name, { path, parse }]),
    ),
  },
};
