const { withEntitlementsPlist } = require("expo/config-plugins");

/** Notifications are all local, so the push entitlement that expo-notifications adds goes. */
module.exports = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults["aps-environment"];
    return mod;
  });
