// expo-notifications always adds the push entitlement, but every reminder is local.
import { type ConfigPlugin, withEntitlementsPlist } from 'expo/config-plugins';

const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });

export default withoutPushEntitlement;
