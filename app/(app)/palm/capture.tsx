export { CaptureScreen as default } from '@/components/palm/capture/CaptureScreen';
