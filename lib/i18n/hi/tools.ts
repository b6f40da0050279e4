import type { tools as english } from '../en/tools';
import { toolsNames } from './tools-names';
import { toolsNumerology } from './tools-numerology';
import { toolsVastu } from './tools-vastu';

export const tools: typeof english = {
  offlineNote: 'तीनों बिना इंटरनेट के चलते हैं।',
  vastu: toolsVastu,
  names: toolsNames,
  numerology: toolsNumerology,
};
