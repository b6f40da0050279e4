/** The public pages that the stores link to, from the app's own notices and store/pages/. */
import { en } from '../lib/i18n/en';
import { hi } from '../lib/i18n/hi';
import type { Language } from '../lib/i18n/translator';
import { html } from '../lib/pdf/html';
import { COLORS } from '../lib/theme/tokens';
import englishText from '../store/pages/en.json';
import hindiText from '../store/pages/hi.json';

const LANGUAGES = ['en', 'hi'] as const;
const PAGE_NAMES = ['privacy', 'terms', 'delete-account'] as const;
const TEXTS = { en: { ...en, ...englishText }, hi: { ...hi, ...hindiText } };

type PageName = (typeof PAGE_NAMES)[number];

interface Section {
  heading: string;
  text: string;
}

interface Operator {
  operatorName: string;
  supportEmail: string;
}

function getContent(name: PageName, language: Language): { title: string; sections: Section[] } {
  const { settings, deletion } = TEXTS[language];
  if (name !== 'delete-account') {
    const { title, ...sections } = settings.notices[name];
    return { title, sections: Object.values(sections) };
  }
  const { title, message, subscription } = settings.deletion;
  const sections = [
    deletion.inApp,
    deletion.byEmail,
    { heading: deletion.scopeHeading, text: message },
    { heading: deletion.subscriptionHeading, text: subscription },
  ];
  return { title, sections };
}

function renderPage(name: PageName, language: Language, operator: Operator): string {
  const { common, contact, deletion } = TEXTS[language];
  const { title, sections } = getContent(name, language);
  const otherLanguage = language === 'en' ? 'hi' : 'en';
  const values: Record<string, string> = { ...operator, store: deletion.stores };
  const fillText = (text: string) =>
    text.replace(/%\{(\w+)\}/g, (placeholder, key: string) => values[key] ?? placeholder);

  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · ${common.appName}</title>
        <style>
          body { max-width: 40rem; margin: auto; padding: 1.5rem; font: 1rem/1.6 system-ui, sans-serif; background: ${COLORS.light.background}; color: ${COLORS.light.foreground}; }
          header { display: flex; justify-content: space-between; }
          h2 { margin: 1.5rem 0 0; font-size: 1.125rem; }
          p { margin: 0.25rem 0; overflow-wrap: anywhere; }
          a { color: ${COLORS.light.primary}; }
        </style>
      </head>
      <body>
        <header>
          <strong>${common.appName}</strong>
          <a lang="${otherLanguage}" href="../${otherLanguage}/${name}.html">${TEXTS[otherLanguage].languageName}</a>
        </header>
        <main>
          <h1>${title}</h1>
          ${[...sections, contact].map(({ heading, text }) => html`<h2>${heading}</h2><p>${fillText(text)}</p>`)}
        </main>
      </body>
    </html>`.markup;
}

export function renderStorePages(operator: Operator): { path: string; markup: string }[] {
  return LANGUAGES.flatMap((language) =>
    PAGE_NAMES.map((name) => ({
      path: `${language}/${name}.html`,
      markup: renderPage(name, language, operator),
    })),
  );
}
