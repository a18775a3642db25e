/** Every secret is named here, because a keychain cannot list its entries and the wipe must find them all. */
export const SECRET_NAMES = ['pin', 'pinTries', 'signIn', 'signInAttempt'] as const;

export type SecretName = (typeof SECRET_NAMES)[number];

/** Keep each value under 2 KB. */
export interface SecretStore {
  get(name: SecretName): Promise<string | undefined>;
  set(name: SecretName, value: string): Promise<void>;
  remove(name: SecretName): Promise<void>;
}
