export const STORAGE_KEYS = {
  installMarker: 'inkover.installed',
  settings: 'inkover.settings',
  entitlement: 'inkover.entitlement',
  specialists: 'inkover.specialists',
} as const;

export const VAULT_KEY_NAME = 'inkover.vault-key';

/** iOS keeps keychain items after an uninstall, so a new install deletes each of these. */
export const CREDENTIAL_KEYS = {
  sessionToken: 'inkover.session-token',
  receipt: 'inkover.receipt',
  providerA: 'inkover.provider-a-key',
  providerB: 'inkover.provider-b-key',
} as const;
