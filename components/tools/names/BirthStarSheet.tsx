import { useState } from 'react';
import { CityPickerSheet } from '@/components/places/CityPickerSheet';
import { Button } from '@/components/ui/Button';
import { DateTimeField } from '@/components/ui/DateTimeField';
import { Field, PickerField } from '@/components/ui/Field';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import type { City } from '@/lib/geo/city';
import { resolveLocalTime } from '@/lib/geo/time-zone';
import { formatCityLabel } from '@/lib/i18n/city-labels';
import { formatUtcOffset } from '@/lib/i18n/numbers';
import { useI18n } from '@/lib/i18n/use-i18n';
import type { ZodiacPosition } from '@/lib/jyotish/chart-types';
import { computePlanetPositions } from '@/lib/jyotish/positions';
import { getPlanet } from '@/lib/jyotish/zodiac';
import { BirthDateField } from '../BirthDateField';

export interface BirthInput {
  date: string | null;
  time: string | null;
  city: City | null;
}

interface BirthStarSheetProps {
  /** The caller holds the input, so that closing the sheet loses nothing. */
  birth: BirthInput;
  onChange: (birth: BirthInput) => void;
  onFind: (moon: ZodiacPosition) => void;
  onClose: () => void;
}

export function BirthStarSheet({ birth, onChange, onFind, onClose }: BirthStarSheetProps) {
  const { t, language } = useI18n();
  const { date, time, city } = birth;
  const [isPickingCity, setIsPickingCity] = useState(false);
  const [showsErrors, setShowsErrors] = useState(false);
  const [chosenOffsetMinutes, setChosenOffsetMinutes] = useState<number | null>(null);
  // A time that a clock change skipped or repeated has two candidates.
  const candidates =
    date && time && city ? resolveLocalTime({ date, time, tzName: city.tzName }).candidates : [];
  const candidate = candidates.find(
    ({ utcOffsetMinutes }) => candidates.length === 1 || utcOffsetMinutes === chosenOffsetMinutes,
  );

  function getError(field: 'date' | 'time' | 'city' | 'clock', value: unknown) {
    return showsErrors && !value ? t(`tools.names.birth.${field}Missing`) : undefined;
  }

  function findMoon() {
    setShowsErrors(true);
    if (candidate) onFind(getPlanet(computePlanetPositions(candidate.instant), 'moon'));
  }

  return (
    <Sheet title={t('tools.names.birth.title')} onClose={onClose}>
      <BirthDateField
        value={date}
        error={getError('date', date)}
        onChange={(value) => onChange({ ...birth, date: value })}
      />
      <DateTimeField
        mode="time"
        label={t('people.editor.birthTime')}
        value={time}
        error={getError('time', time)}
        initialValue="12:00"
        onChange={(value) => onChange({ ...birth, time: value })}
      />
      <PickerField
        label={t('tools.names.birth.city')}
        icon="location-outline"
        placeholder={t('tools.names.birth.chooseCity')}
        value={city && formatCityLabel(city, language)}
        error={getError('city', city)}
        onPress={() => setIsPickingCity(true)}
      />
      {candidates.length > 1 && (
        <Field label={t('tools.names.birth.clock')} error={getError('clock', candidate)}>
          <SegmentedControl
            label={t('tools.names.birth.clock')}
            options={candidates.map(({ utcOffsetMinutes }) => ({
              value: utcOffsetMinutes,
              label: `UTC${formatUtcOffset(utcOffsetMinutes)}`,
            }))}
            value={chosenOffsetMinutes}
            onChange={setChosenOffsetMinutes}
          />
        </Field>
      )}
      <Button label={t('tools.names.birth.submit')} onPress={findMoon} />
      {isPickingCity && (
        <CityPickerSheet
          title={t('tools.names.birth.city')}
          onSelect={(value) => {
            setIsPickingCity(false);
            onChange({ ...birth, city: value });
          }}
          onClose={() => setIsPickingCity(false)}
        />
      )}
    </Sheet>
  );
}
