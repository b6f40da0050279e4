import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { mergeClasses } from '@/lib/theme/class-names';
import { Card } from './Card';
import { Icon } from './Icon';
import { Caption, Text } from './Text';
import { Touchable } from './Touchable';

export function Divider() {
  return <View className="h-px bg-border" />;
}

/** A card that draws a divider between its children. */
export function ListCard({ children, className }: { children: ReactNode; className?: string }) {
  return (
    <Card className={mergeClasses('gap-0 py-0', className)}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

interface ListRowProps {
  title: ReactNode;
  subtitle?: string;
  leading?: ReactNode;
  /** Defaults to a chevron when the row has `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
}

const ROW_CLASS_NAME = 'min-h-[52px] flex-row items-center gap-3 py-2.5';

export function ListRow({ title, subtitle, leading, trailing, onPress }: ListRowProps) {
  const content = (
    <>
      {leading}
      <View className="flex-1">
        {typeof title === 'string' ? <Text weight="semibold">{title}</Text> : title}
        {subtitle !== undefined && <Caption>{subtitle}</Caption>}
      </View>
      {trailing === undefined && onPress ? (
        <Icon name="chevron-forward" size={18} color="mutedForeground" />
      ) : (
        trailing
      )}
    </>
  );
  if (!onPress) return <View className={ROW_CLASS_NAME}>{content}</View>;
  return (
    <Touchable onPress={onPress} className={ROW_CLASS_NAME}>
      {content}
    </Touchable>
  );
}
