export interface Keychain {
  /** Resolves null when nothing is stored. A rejection never means that the entry is absent. */
  getSecret(key: string): Promise<string | null>;
  setSecret(key: string, secret: string): Promise<void>;
  deleteSecret(key: string): Promise<void>;
}
