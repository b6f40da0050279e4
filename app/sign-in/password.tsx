export { PasswordScreen as default } from '@/components/auth/PasswordScreen';
