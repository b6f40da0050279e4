import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { glossary } from '@/lib/i18n/en/glossary';
import { useI18n } from '@/lib/i18n/use-i18n';
import { mergeClasses } from '@/lib/theme/class-names';
import { Icon } from './Icon';
import { Sheet } from './Sheet';
import { Caption, Text } from './Text';
import { Touchable } from './Touchable';

export type GlossaryTerm = keyof typeof glossary;

interface TermButtonProps {
  /** Without a term, the children render in a plain view. */
  term?: GlossaryTerm;
  className?: string;
  children: ReactNode;
}

/** Opens the glossary meaning of `term` when its children are tapped. */
export function TermButton({ term, className, children }: TermButtonProps) {
  const { t } = useI18n();
  const [isOpen, setIsOpen] = useState(false);
  if (!term) return <View className={className}>{children}</View>;
  return (
    <>
      <Touchable
        accessibilityHint={t('common.explainTerm')}
        hitSlop={10}
        onPress={() => setIsOpen(true)}
        className={className}
      >
        {children}
      </Touchable>
      {isOpen && (
        <Sheet title={t(`glossary.${term}.name`)} onClose={() => setIsOpen(false)}>
          <Text>{t(`glossary.${term}.meaning`)}</Text>
        </Sheet>
      )}
    </>
  );
}

export function InfoIcon() {
  return <Icon name="information-circle-outline" size={15} color="mutedForeground" />;
}

/** A caption with an info mark that opens the meaning of `term`. */
export function Term({
  term,
  label,
  className,
}: {
  term: GlossaryTerm;
  label?: string;
  className?: string;
}) {
  const { t } = useI18n();
  return (
    <TermButton term={term} className={mergeClasses('flex-row items-center gap-1', className)}>
      <Caption className="shrink">{label ?? t(`glossary.${term}.name`)}</Caption>
      <InfoIcon />
    </TermButton>
  );
}

/** The terms that the content above uses. */
export function TermRow({ terms }: { terms: readonly GlossaryTerm[] }) {
  return (
    <View className="flex-row flex-wrap justify-center gap-x-5 gap-y-3">
      {terms.map((term) => (
        <Term key={term} term={term} />
      ))}
    </View>
  );
}
