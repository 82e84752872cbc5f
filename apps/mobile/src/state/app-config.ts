export interface AppConfig {
  /** The server's origin, without a trailing slash. */
  apiUrl: string;
  appVersion: string;
  mapStyleUrls: { light: string; dark: string };
}
