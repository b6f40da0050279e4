import { useEffect, useRef, useState } from 'react';
import { ScrollView } from 'react-native';
import { Chip } from './Chip';
import type { ChoiceProps } from './SegmentedControl';

/** Part of the previous chip stays visible, to show that the row scrolls. */
const SELECTED_CHIP_OFFSET = 96;

/** A scrolling row of chips that runs to the screen's edges and keeps the selection in view. */
export function ChipTabs<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  const scrollViewRef = useRef<ScrollView>(null);
  const [chipOffsets, setChipOffsets] = useState<Partial<Record<Value, number>>>({});
  const selectedOffset = chipOffsets[value] ?? 0;

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: Math.max(0, selectedOffset - SELECTED_CHIP_OFFSET) });
  }, [selectedOffset]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="tablist"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 shrink-0 grow-0"
      contentContainerClassName="gap-2 px-4"
    >
      {options.map((option) => (
        <Chip
          key={option.value}
          role="tab"
          className="min-w-14 px-3"
          aria-checked={undefined}
          aria-selected={option.value === value}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          onLayout={({ nativeEvent: { layout } }) =>
            setChipOffsets((offsets) => ({ ...offsets, [option.value]: layout.x }))
          }
        />
      ))}
    </ScrollView>
  );
}
