const { withMainActivity } = require("expo/config-plugins");

const replaceOnce = require("./replaceOnce");

const CREATION = /(?=super\.onCreate\(null\))/;
const FORGET_SHORTCUT = `if (savedInstanceState != null && intent.action == "expo.modules.quickactions.SHORTCUT") {
      intent.action = android.content.Intent.ACTION_MAIN
    }
    `;

/**
 * Android recreates an activity with the intent that first opened it, which would be a false man
 * overboard. Only the activity can tell, because it hides its saved state from the libraries.
 */
module.exports = (config) =>
  withMainActivity(config, (mod) =>
    replaceOnce(mod, CREATION, FORGET_SHORTCUT),
  );
