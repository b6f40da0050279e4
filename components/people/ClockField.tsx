import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Caption, Text } from '@/components/ui/Text';
import { CheckRow } from '@/components/ui/Toggles';
import { formatClock } from '@/lib/i18n/descriptions/clock';
import { useI18n } from '@/lib/i18n/use-i18n';
import { resolveClock } from '@/lib/people/person-form';
import type { PersonFormState } from './use-person-form';

/** Shows the resolved UTC offset, or asks which clock a skipped or repeated time was read from. */
export function ClockField({
  form: { values, getError, changeValues },
}: {
  form: PersonFormState;
}) {
  const { t } = useI18n();
  const clockState = resolveClock(values);
  if (!clockState) return null;
  const { resolution, manualOffsetMinutes, utcOffsetMinutes } = clockState;

  if (manualOffsetMinutes !== null || resolution.kind === 'unique') {
    const clock =
      manualOffsetMinutes === null
        ? resolution.candidates[0]
        : { clock: 'manual' as const, utcOffsetMinutes: manualOffsetMinutes };
    return (
      <Banner
        icon="time-outline"
        message={t('people.editor.resolvedOffset', { offset: formatClock(t, clock) })}
      />
    );
  }

  const error = getError('chosenOffsetMinutes');
  return (
    <Card role="radiogroup" className="gap-0 border-accent">
      <Text>{t(`people.editor.${resolution.kind}`)}</Text>
      {resolution.candidates.map((candidate, index) => (
        <CheckRow
          key={index}
          role="radio"
          label={t(index === 0 ? 'people.editor.beforeChange' : 'people.editor.afterChange')}
          description={formatClock(t, candidate)}
          value={Math.round(candidate.utcOffsetMinutes) === utcOffsetMinutes}
          onChange={() =>
            changeValues({ chosenOffsetMinutes: Math.round(candidate.utcOffsetMinutes) })
          }
        />
      ))}
      {error && (
        <Caption role="alert" color="danger">
          {error}
        </Caption>
      )}
    </Card>
  );
}
