import { Button } from '@/components/ui/Button';
import { Banner } from '@/components/ui/Banner';
import { useI18n } from '@/lib/i18n/use-i18n';
import { useResendSecondsLeft } from './sign-in-state';

interface ResendPanelProps {
  countdownKey: string;
  isBusy: boolean;
  onResend: () => void;
}

/** The spam-folder hint and the resend button with its countdown. */
export function ResendPanel({ countdownKey, isBusy, onResend }: ResendPanelProps) {
  const { t } = useI18n();
  const secondsLeft = useResendSecondsLeft(countdownKey);
  return (
    <>
      <Banner icon="file-tray-outline" message={t('auth.code.spamHint')} />
      <Button
        variant="plain"
        label={
          secondsLeft > 0
            ? t('auth.code.resendIn', { seconds: secondsLeft })
            : t('auth.code.resend')
        }
        disabled={secondsLeft > 0}
        isBusy={isBusy}
        onPress={onResend}
      />
    </>
  );
}
