export { StackLayout as default } from '@/features/shell/stack-layout';

export const unstable_settings = { anchor: 'index' };
