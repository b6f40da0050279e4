import { useI18n } from '@/lib/i18n/use-i18n';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { ErrorBanner } from './States';
import { Text } from './Text';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isBusy?: boolean;
  error?: unknown;
  onConfirm: () => void;
  onClose: () => void;
}

/** Asks before an action that loses something. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isBusy,
  error,
  onConfirm,
  onClose,
}: ConfirmSheetProps) {
  const { t } = useI18n();
  return (
    <Sheet title={title} onClose={onClose}>
      <Text>{message}</Text>
      <ErrorBanner error={error} />
      <Button variant="danger" label={confirmLabel} isBusy={isBusy} onPress={onConfirm} />
      <Button variant="secondary" label={cancelLabel ?? t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
}
