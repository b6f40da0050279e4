import { account } from './account';
import { alerts } from './alerts';
import { ask } from './ask';
import { auth } from './auth';
import { billing } from './billing';
import { common } from './common';
import { errors } from './errors';
import { festivals } from './festivals';
import { glossary } from './glossary';
import { interpretations } from './interpretations';
import { kundli } from './kundli';
import { kundliSections } from './kundli-sections';
import { match } from './match';
import { muhurat } from './muhurat';
import { navigation } from './navigation';
import { palm } from './palm';
import { panchang } from './panchang';
import { pdf } from './pdf';
import { people } from './people';
import { readings } from './readings';
import { settings } from './settings';
import { today } from './today';
import { tools } from './tools';
import { zodiac } from './zodiac';

export const en = {
  account,
  alerts,
  ask,
  auth,
  billing,
  common,
  errors,
  festivals,
  glossary,
  interpretations,
  kundli,
  kundliSections,
  match,
  muhurat,
  navigation,
  palm,
  panchang,
  pdf,
  people,
  readings,
  settings,
  today,
  tools,
  zodiac,
};
