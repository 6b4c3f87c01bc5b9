import { registerRootComponent } from "expo";

import App from "~/app";
import startWiring from "~/app/wiring";

// Before any rendering: background tasks start the app with no screen at all.
startWiring();
registerRootComponent(App);
