import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Caption, Text } from '@/components/ui/Text';
import { describeManglik } from '@/lib/i18n/descriptions/manglik';
import { useI18n } from '@/lib/i18n/use-i18n';
import type { ManglikCheck } from '@/lib/jyotish/manglik';

function TitledSentences({ title, sentences }: { title: string; sentences: string[] }) {
  if (sentences.length === 0) return null;
  return (
    <View>
      <Caption weight="semibold">{title}</Caption>
      <Text>{sentences.join(' ')}</Text>
    </View>
  );
}

/** One chart's Manglik status, reasons, cancellations and notes, as the content of a `Card`. */
export function ManglikDetails({ check }: { check: ManglikCheck }) {
  const formatter = useI18n();
  const { status, reasons, notes, cancellations } = describeManglik(formatter, check);
  return (
    <>
      <View className="flex-row">
        <Badge label={status} color={check.status === 'none' ? 'success' : 'accent'} />
      </View>
      <Text>{reasons.join(' ')}</Text>
      <TitledSentences title={formatter.t('match.manglik.notesTitle')} sentences={notes} />
      <TitledSentences
        title={formatter.t('match.manglik.cancellationsTitle')}
        sentences={cancellations}
      />
    </>
  );
}
