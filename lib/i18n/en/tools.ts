import { toolsNames } from './tools-names';
import { toolsNumerology } from './tools-numerology';
import { toolsVastu } from './tools-vastu';

export const tools = {
  offlineNote: 'All three work without a connection.',
  vastu: toolsVastu,
  names: toolsNames,
  numerology: toolsNumerology,
};
