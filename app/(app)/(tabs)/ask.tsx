import { AskScreen } from '@/components/ask/AskScreen';

export default function AskRoute() {
  return <AskScreen />;
}
