export { CrashScreen as ErrorBoundary } from '@/features/shell/crash-screen';
export { RootLayout as default } from '@/features/shell/root-layout';

// A deep link opens its screen above the tabs, so that Back leads into the app.
export const unstable_settings = { anchor: '(tabs)' };
