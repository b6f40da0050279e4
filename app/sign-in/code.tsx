export { CodeScreen as default } from '@/components/auth/CodeScreen';
