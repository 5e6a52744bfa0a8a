import { type ConfigPlugin, withEntitlementsPlist } from 'expo/config-plugins';

/**
 * Removes the remote push entitlement that expo-notifications adds; local reminders need none.
 * Mods run in reverse order, so app.json must list this plugin before expo-notifications.
 */
const withNoPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });

export default withNoPushEntitlement;
