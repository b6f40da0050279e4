import { clsx, type ClassValue } from 'clsx';
import { extendTailwindMerge } from 'tailwind-merge';

const mergeTailwindClasses = extendTailwindMerge({ extend: { theme: { borderRadius: ['card'] } } });

/** Joins class names; a later class replaces an earlier one that sets the same property. */
export function mergeClasses(...classNames: ClassValue[]): string {
  return mergeTailwindClasses(clsx(classNames));
}
