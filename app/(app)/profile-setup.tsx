export { ProfileSetupScreen as default } from '@/components/people/PersonEditorScreens';
