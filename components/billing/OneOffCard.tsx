import { useState } from 'react';
import { View } from 'react-native';
import { useAddPerson } from '@/components/people/use-add-person';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { ListCard } from '@/components/ui/List';
import { Sheet } from '@/components/ui/Sheet';
import { Caption, Text } from '@/components/ui/Text';
import { CheckRow } from '@/components/ui/Toggles';
import { hasUnlock, type Entitlement, type OneOffType } from '@/lib/api/entitlement';
import { usePeople } from '@/lib/api/people';
import { useNow } from '@/lib/hooks/use-now';
import { useI18n } from '@/lib/i18n/use-i18n';
import { isAdult } from '@/lib/people/person';

export const ONE_OFFS = {
  handStars: { personCount: 1, icon: 'hand-left-outline', color: 'sun' },
  kundliMatch: { personCount: 2, icon: 'heart-outline', color: 'venus' },
} as const;

interface OneOffProps {
  type: OneOffType;
  entitlement: Entitlement;
  initialPersonIds: string[];
  displayPrice?: string;
  onBuy: (personIds: string[]) => void;
}

function PeopleChoiceSheet({
  type,
  entitlement,
  initialPersonIds,
  displayPrice = '',
  onBuy,
  onClose,
}: OneOffProps & { onClose: () => void }) {
  const { t } = useI18n();
  const now = useNow();
  const addPerson = useAddPerson({ returnsToCaller: true });
  const adults = (usePeople().data ?? []).filter((person) => isAdult(person, now));
  const [personIds, setPersonIds] = useState(initialPersonIds);
  const { personCount } = ONE_OFFS[type];
  const isComplete = personIds.length === personCount;
  const isOwned = isComplete && hasUnlock(entitlement, type, personIds);

  function togglePerson(personId: string, isSelected: boolean) {
    const otherIds = personIds.filter((id) => id !== personId);
    setPersonIds(isSelected ? [...otherIds, personId].slice(-personCount) : otherIds);
  }

  function closeThen(runAction: () => void) {
    onClose();
    runAction();
  }

  return (
    <Sheet
      title={t(`billing.names.${type}`)}
      subtitle={t(`billing.oneOffs.${type}.choose`)}
      onClose={onClose}
    >
      {adults.length > 0 && (
        <ListCard>
          {adults.map(({ id, name }) => (
            <CheckRow
              key={id}
              role={personCount === 1 ? 'radio' : 'checkbox'}
              label={name}
              value={personIds.includes(id)}
              onChange={(isSelected) => togglePerson(id, isSelected)}
            />
          ))}
        </ListCard>
      )}
      {adults.length < personCount && (
        <Button
          variant="secondary"
          icon="person-add-outline"
          label={t('people.add')}
          onPress={() => closeThen(addPerson)}
        />
      )}
      {isOwned && <Banner tone="success" message={t('errors.codes.alreadyPurchased')} />}
      <Button
        label={t('billing.pay', { price: displayPrice })}
        disabled={!isComplete || isOwned}
        onPress={() => closeThen(() => onBuy(personIds))}
      />
    </Sheet>
  );
}

export function OneOffCard({
  isBusy,
  disabled,
  ...props
}: OneOffProps & { isBusy: boolean; disabled: boolean }) {
  const { t, formatList } = useI18n();
  const { data: people = [] } = usePeople();
  const [isChoosing, setIsChoosing] = useState(false);
  const { type, entitlement, displayPrice } = props;
  const ownerNames = entitlement.unlocks
    .filter((unlock) => unlock.type === type)
    .map(({ personIds }) =>
      formatList(people.filter(({ id }) => personIds.includes(id)).map(({ name }) => name)),
    )
    .filter(Boolean);
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <IconTile name={ONE_OFFS[type].icon} color={ONE_OFFS[type].color} />
        <Text weight="semibold" className="flex-1">
          {t(`billing.names.${type}`)}
        </Text>
        {displayPrice && (
          <Text weight="bold" color="primary">
            {displayPrice}
          </Text>
        )}
      </View>
      <Caption>{t(`billing.oneOffs.${type}.description`)}</Caption>
      {ownerNames.length > 0 && (
        <Caption weight="semibold" color="success">
          {t('billing.boughtFor', { names: ownerNames.join('; ') })}
        </Caption>
      )}
      <Button
        variant="secondary"
        label={t(`billing.oneOffs.${type}.action`)}
        isBusy={isBusy}
        disabled={disabled || !displayPrice}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && <PeopleChoiceSheet {...props} onClose={() => setIsChoosing(false)} />}
    </Card>
  );
}
