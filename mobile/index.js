import { registerRootComponent } from "expo";

import App from "~/app";
import startWiring from "~/app/wiring";
import outliveErrors from "~/device/outliveErrors";

// Before any rendering: background tasks start the app with no screen at all.
startWiring();
registerRootComponent(App);
// Last: with no root to show, ending is better than a splash that stays.
outliveErrors();
