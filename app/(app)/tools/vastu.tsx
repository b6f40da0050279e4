export { VastuScreen as default } from '@/components/tools/vastu/VastuScreen';
