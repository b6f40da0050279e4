export { SignedInLayout as default } from '@/components/navigation/SignedInLayout';

export const unstable_settings = { anchor: '(tabs)' };
