import { withEntitlementsPlist, type ConfigPlugin } from "expo/config-plugins";

/** expo-notifications always adds the push entitlement. Local reminders do not need it. */
const withoutPush: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults["aps-environment"];
    return mod;
  });

export default withoutPush;
