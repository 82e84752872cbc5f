export interface PreviewSettings {
  apiUrl: string;
  mapStyleUrls: { light: string; dark: string };
  locationPermission: 'undetermined' | 'granted' | 'denied';
  position: { lat: number; lng: number };
}

declare global {
  /** Browser tests set this before the bundle runs, so that one bundle serves every test. */
  var previewSettings: Partial<PreviewSettings> | undefined;
}
