import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ErrorBanner } from '@/components/ui/States';
import type { CodePurpose } from '@/lib/api/auth';
import { useI18n } from '@/lib/i18n/use-i18n';
import { useResendSecondsLeft } from './sign-in-state';
import { useCodeRequest } from './use-code-request';

interface ResendPanelProps {
  email: string;
  purpose: CodePurpose;
  onSent: () => void;
}

/** The spam-folder hint and the resend button with its countdown. */
export function ResendPanel({ email, purpose, onSent }: ResendPanelProps) {
  const { t } = useI18n();
  const { requestCode, isSending, error } = useCodeRequest(purpose);
  const secondsLeft = useResendSecondsLeft(email);
  return (
    <>
      <ErrorBanner error={error} />
      <Banner icon="file-tray-outline" message={t('auth.code.spamHint')} />
      <Button
        variant="plain"
        label={
          secondsLeft > 0
            ? t('auth.code.resendIn', { seconds: secondsLeft })
            : t('auth.code.resend')
        }
        disabled={secondsLeft > 0}
        isBusy={isSending}
        onPress={() => requestCode(email, onSent)}
      />
    </>
  );
}
