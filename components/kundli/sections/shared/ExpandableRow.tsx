import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { mergeClasses } from '@/lib/theme/class-names';

interface ExpandableRowProps {
  /** The row's content, laid out horizontally before the chevron. */
  header: ReactNode;
  isInitiallyOpen?: boolean;
  className?: string;
  /** Mounted only while the row is open. */
  children: ReactNode;
}

export function ExpandableRow({
  header,
  isInitiallyOpen = false,
  className,
  children,
}: ExpandableRowProps) {
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  return (
    <View>
      <Touchable
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        className={mergeClasses('min-h-12 flex-row items-center gap-3 py-2.5', className)}
      >
        {header}
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} color="mutedForeground" />
      </Touchable>
      {isOpen && children}
    </View>
  );
}
