export interface SpotifyAddresses {
  /** Sign-in and tokens. */
  accounts: string;
  api: string;
  /** Opens Spotify's own player. */
  app: string;
}

/** Holds one secret, outside the database and every backup. */
export interface SecretStore {
  read(): Promise<string | null>;
  write(secret: string): Promise<void>;
  erase(): Promise<void>;
}

export type Consent =
  | { type: 'granted'; code: string; codeVerifier: string }
  | { type: 'cancelled' }
  | { type: 'popupBlocked' }
  | { type: 'failed'; reason: string };

/** Shows the consent page, with PKCE and a checked `state`. */
export interface ConsentPage {
  redirectUri: string;
  show(request: { url: string; clientId: string; scopes: string[] }): Promise<Consent>;
}

export interface SpotifyPlatform {
  addresses: SpotifyAddresses;
  defaultClientId: string | null;
  secrets: SecretStore;
  consentPage: ConsentPage;
  /** The phone that the app runs on; null in a browser. */
  thisPhone: { name: string | null } | null;
}
