import type { ReactNode } from 'react';
import { StackHeader } from '@/components/navigation/Headers';
import { Screen } from '@/components/ui/Screen';
import { useI18n } from '@/lib/i18n/use-i18n';

/** The frame of every capture state that shows no camera. */
export function CaptureFrame({ children, footer }: { children: ReactNode; footer?: ReactNode }) {
  const { t } = useI18n();
  return (
    <Screen header={<StackHeader title={t('palm.capture.title')} />} footer={footer}>
      {children}
    </Screen>
  );
}
