import { Icon } from '@/components/ui/Icon';
import { ListCard, ListRow } from '@/components/ui/List';
import { Sheet } from '@/components/ui/Sheet';
import { useI18n } from '@/lib/i18n/use-i18n';
import { listNameSyllables } from '@/lib/jyotish/moon-attributes';
import { NAKSHATRAS } from '@/lib/jyotish/zodiac';

interface NakshatraSheetProps {
  selectedIndex?: number;
  onSelect: (nakshatraIndex: number) => void;
  onClose: () => void;
}

export function NakshatraSheet({ selectedIndex, onSelect, onClose }: NakshatraSheetProps) {
  const { t, language, formatNakshatra } = useI18n();
  const script = language === 'hi' ? 'devanagari' : 'latin';
  return (
    <Sheet title={t('tools.names.chooseNakshatra')} onClose={onClose}>
      <ListCard>
        {NAKSHATRAS.map((nakshatra, index) => (
          <ListRow
            key={nakshatra}
            title={formatNakshatra(index)}
            subtitle={listNameSyllables(index)
              .map((syllable) => syllable[script])
              .join(' · ')}
            trailing={index === selectedIndex && <Icon name="checkmark" color="primary" />}
            onPress={() => onSelect(index)}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
