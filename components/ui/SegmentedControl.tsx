import * as Haptics from 'expo-haptics';
import { useWindowDimensions, View } from 'react-native';
import { mergeClasses } from '@/lib/theme/class-names';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MAX_LABEL_SCALE = 1.3;
/** The widest row of labels fits a window of this width, in points, at the default text size. */
const MIN_WINDOW_WIDTH = 280;

export interface ChoiceProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

interface SegmentedControlProps<Value> extends Omit<ChoiceProps<Value>, 'value'> {
  value: Value | null;
  className?: string;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  className,
}: SegmentedControlProps<Value>) {
  const { width } = useWindowDimensions();

  function selectValue(selectedValue: Value) {
    void Haptics.selectionAsync();
    onChange(selectedValue);
  }

  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={mergeClasses('flex-row rounded-[14px] bg-muted p-[3px]', className)}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            hitSlop={{ top: 3, bottom: 3 }}
            onPress={() => selectValue(option.value)}
            className={mergeClasses(
              'min-h-[38px] min-w-11 shrink grow items-center justify-center rounded-[11px] border px-1.5',
              isSelected ? 'border-border bg-raised' : 'border-transparent',
            )}
          >
            <Text
              weight={isSelected ? 'semibold' : 'medium'}
              color={isSelected ? 'foreground' : 'mutedForeground'}
              maxFontSizeMultiplier={Math.min(
                MAX_LABEL_SCALE,
                Math.max(1, width / MIN_WINDOW_WIDTH),
              )}
              className="text-center"
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
