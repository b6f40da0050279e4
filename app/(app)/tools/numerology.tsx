export { NumerologyScreen as default } from '@/components/tools/NumerologyScreen';
