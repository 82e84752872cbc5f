export interface PreviewSettings {
  apiUrl: string;
  mapStyleUrls: { light: string; dark: string };
  locationPermission: 'undetermined' | 'granted' | 'denied';
  pushPermission: 'undetermined' | 'granted' | 'denied';
  position: { lat: number; lng: number };
  /** An ISO timestamp at which the app's clock stands still. */
  fixedTime?: string;
}

declare global {
  /** Browser tests set this before the bundle runs, so that one bundle serves every test. */
  var previewSettings: Partial<PreviewSettings> | undefined;
}
