export { NamesScreen as default } from '@/components/tools/names/NamesScreen';
