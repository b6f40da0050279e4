import { useMutation } from '@tanstack/react-query';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useI18n } from '@/lib/i18n/use-i18n';
import type { PdfDocument } from '@/lib/pdf/document';
import { useServices } from '@/lib/services/services';

/** Resolves after the next frame, so that the busy state is drawn before the report is built. */
function waitForRender(): Promise<void> {
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
}

interface SharePdfButtonProps {
  createDocument: () => PdfDocument | Promise<PdfDocument>;
}

/** A header button that builds a report when tapped and opens it in the share sheet. */
export function SharePdfButton({ createDocument }: SharePdfButtonProps) {
  const { t } = useI18n();
  const { pdfSharer } = useServices();
  const sharePdf = useMutation({
    mutationFn: async () => {
      await waitForRender();
      await pdfSharer.share(await createDocument());
    },
  });
  return (
    <>
      <IconButton
        icon="download-outline"
        label={t('pdf.download')}
        isBusy={sharePdf.isPending}
        onPress={() => sharePdf.mutate()}
      />
      {sharePdf.isError && (
        <Sheet title={t('pdf.failedTitle')} onClose={sharePdf.reset}>
          <Text>{t('pdf.failedMessage')}</Text>
          <Button label={t('common.retry')} onPress={() => sharePdf.mutate()} />
        </Sheet>
      )}
    </>
  );
}
