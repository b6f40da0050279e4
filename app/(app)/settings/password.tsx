export { SetPasswordScreen as default } from '@/components/settings/SetPasswordScreen';
