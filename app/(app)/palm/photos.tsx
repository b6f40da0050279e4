export { KeptPhotosScreen as default } from '@/components/palm/KeptPhotosScreen';
