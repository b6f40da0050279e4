export { ReadingsScreen as default } from '@/components/readings/ReadingsScreen';
