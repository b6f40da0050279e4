import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { ChipTabs } from '@/components/ui/ChipTabs';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Caption, Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Person } from '@/lib/api/people';
import { useScaledWidth } from '@/lib/hooks/use-scaled-width';
import { useI18n } from '@/lib/i18n/use-i18n';
import { isMuhuratRange, MAX_MUHURAT_DAY_COUNT } from '@/lib/panchang/muhurat';
import { MUHURAT_EVENT_TYPES, type MuhuratEventType } from '@/lib/panchang/muhurat-rules';
import { getFirstName } from '@/lib/people/person';
import { mergeClasses } from '@/lib/theme/class-names';
import { DatePickerButton } from '../DatePickerButton';
import type { MuhuratForm } from './use-muhurat-form';

const EVENT_ICONS: Record<MuhuratEventType, IconName> = {
  wedding: 'heart-outline',
  grihaPravesh: 'home-outline',
  vehicle: 'car-outline',
  newStart: 'sparkles-outline',
};
const NO_PERSON = 'none';
const MIN_WIDTH_FOR_ONE_ROW = 360;

function EventTypeField({ form }: { form: MuhuratForm }) {
  const { t } = useI18n();
  const isOneRow = useScaledWidth() >= MIN_WIDTH_FOR_ONE_ROW;
  return (
    <View
      role="radiogroup"
      aria-label={t('muhurat.occasion')}
      className="flex-row flex-wrap gap-1.5"
    >
      {MUHURAT_EVENT_TYPES.map((eventType) => {
        const isSelected = eventType === form.eventType;
        return (
          <Touchable
            key={eventType}
            role="radio"
            aria-checked={isSelected}
            onPress={() => form.setEventType(eventType)}
            className={mergeClasses(
              'grow items-center rounded-card border px-1 py-2',
              isOneRow ? 'gap-0.5' : 'min-h-11 basis-[45%] flex-row gap-1.5 pl-2.5',
              isSelected ? 'border-primary bg-primary' : 'border-border bg-card',
            )}
          >
            <Icon
              name={EVENT_ICONS[eventType]}
              size={22}
              color={isSelected ? 'onPrimary' : 'primary'}
            />
            <Text
              size="caption"
              weight="semibold"
              color={isSelected ? 'onPrimary' : 'foreground'}
              className="shrink"
            >
              {t(`muhurat.events.${eventType}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

function RangeField({ form }: { form: MuhuratForm }) {
  const { t, formatDate } = useI18n();
  const isValid = isMuhuratRange(form);
  const bounds = [
    { label: t('muhurat.from'), date: form.startDate, onChange: form.setStartDate },
    {
      label: t('muhurat.to'),
      date: form.endDate,
      minimumDate: form.startDate,
      onChange: form.setEndDate,
    },
  ];
  return (
    <View className="gap-1">
      <Card className={mergeClasses('flex-row gap-0 p-0', !isValid && 'border-danger')}>
        {bounds.map((bound, index) => (
          <DatePickerButton
            key={bound.label}
            {...bound}
            className={mergeClasses('flex-1 border-border px-3 py-2', index > 0 && 'border-l')}
          >
            <View className="flex-row items-center justify-between">
              <Caption>{bound.label}</Caption>
              <Icon name="chevron-down" size={16} color="mutedForeground" />
            </View>
            <Text weight="semibold" maxFontSizeMultiplier={1.15}>
              {formatDate(bound.date)}
            </Text>
          </DatePickerButton>
        ))}
      </Card>
      {!isValid && (
        <Caption role="alert" color="danger">
          {t('muhurat.invalidRange', { dayCount: MAX_MUHURAT_DAY_COUNT })}
        </Caption>
      )}
    </View>
  );
}

interface MuhuratFieldsProps {
  form: MuhuratForm;
  people: Person[];
  selectedPerson: Person | undefined;
}

export function MuhuratFields({ form, people, selectedPerson }: MuhuratFieldsProps) {
  const { t } = useI18n();
  return (
    <>
      <EventTypeField form={form} />
      <RangeField form={form} />
      {people.length > 0 && (
        <ChipTabs
          label={t('muhurat.person')}
          options={[
            { value: NO_PERSON, label: t('muhurat.anyone') },
            ...people.map((person) => ({
              value: person.id,
              label: t('muhurat.forPerson', { name: getFirstName(person) }),
            })),
          ]}
          value={selectedPerson?.id ?? NO_PERSON}
          onChange={(value) => form.setPersonId(value === NO_PERSON ? null : value)}
        />
      )}
    </>
  );
}
