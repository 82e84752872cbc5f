import { RouteCrashScreen } from '@/features/shell/crash-screen';

export { AppCrashScreen as ErrorBoundary } from '@/features/shell/crash-screen';
export { RootLayout as default } from '@/features/shell/root-layout';

// With the anchor, a deep link opens its screen above the tabs, so that Back leads into the app.
export const unstable_settings = { anchor: '(tabs)', screenErrorBoundary: RouteCrashScreen };
