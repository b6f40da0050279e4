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

/** One pass, so that a placeholder typed into a person's name stays text. */
function fillPlaceholders(message: string, values: MessageValues): string {
  return message.replace(/%\{(\w+)\}/g, (placeholder, name: string) =>
    String(values[name] ?? placeholder),
  );
}

const i18n = new I18n();
// The constructor would deep-copy the catalogues. With getters, only the one in use is loaded.
i18n.translations = {
  get en() {
    return en;
  },
  get hi() {
    return hi;
  },
};
i18n.interpolate = (_i18n, message, values) => fillPlaceholders(message, values);

export function createTranslate(language: Language): Translate {
  // Without this cache, lookups in i18n-js take a quarter of a report's build time.
  const messagesByKey = new Map<MessageKey, string>();

  function getMessage(key: MessageKey): string {
    const message = messagesByKey.get(key) ?? i18n.t<string>(key, { locale: language });
    messagesByKey.set(key, message);
    return message;
  }

  return (key, values) => {
    if (!values) return getMessage(key);
    if ('count' in values) return i18n.t(key, { ...values, locale: language });
    return fillPlaceholders(getMessage(key), values);
  };
}
