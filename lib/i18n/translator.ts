import { I18n } from 'i18n-js';
import { en } from './en';
import { hi } from './hi';

export type Language = 'en' | 'hi';

interface PluralForms {
  one: string;
  other: string;
}

type LeafPaths<Node> = {
  [Key in keyof Node & (string | number)]: Node[Key] extends string | PluralForms
    ? `${Key}`
    : `${Key}.${LeafPaths<Node[Key]>}`;
}[keyof Node & (string | number)];

export type MessageKey = LeafPaths<typeof en>;
export type MessageValues = Record<string, string | number>;

/** Looks up `key`, fills its `%{name}` placeholders, and selects a plural form by `count`. */
export type Translate = (key: MessageKey, values?: MessageValues) => string;

const i18n = new I18n();
// Assigned directly because the constructor deep-copies the catalogues at start-up.
i18n.translations = { en, hi };
// One pass, so that a placeholder typed into a person's name stays text.
i18n.interpolate = (_i18n, message, values) =>
  message.replace(/%\{(\w+)\}/g, (placeholder, name: string) =>
    String(values[name] ?? placeholder),
  );

export function createTranslate(language: Language): Translate {
  return (key, values) => i18n.t(key, { ...values, locale: language });
}
