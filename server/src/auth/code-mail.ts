import type { Language } from '../http/schemas.js';
import type { Mail } from '../mail/mailer.js';

export type CodePurpose = 'signIn' | 'passwordReset';

export const CODE_LIFETIME_MINUTES = 10;

const MAIL_TEXT = {
  en: {
    appName: 'Tararekha',
    formatSubject: (code: string) => `${code} is your Tararekha code`,
    signIn: 'Enter this code in the app to sign in.',
    passwordReset: 'Enter this code in the app to set a new password.',
    footer: `It works once, for ${CODE_LIFETIME_MINUTES} minutes. Do not share it with anyone. If you did not ask for it, you can ignore this email.`,
  },
  hi: {
    appName: 'तारारेखा',
    formatSubject: (code: string) => `आपका तारारेखा कोड ${code} है`,
    signIn: 'साइन इन करने के लिए यह कोड ऐप में डालें।',
    passwordReset: 'नया पासवर्ड बनाने के लिए यह कोड ऐप में डालें।',
    footer: `यह कोड ${CODE_LIFETIME_MINUTES} मिनट तक और सिर्फ़ एक बार चलेगा। इसे किसी को न बताएँ। अगर आपने कोड नहीं माँगा था, तो इस ईमेल को अनदेखा कर दें।`,
  },
} satisfies Record<Language, Record<CodePurpose, string> & Record<string, unknown>>;

export function composeCodeMail(
  code: string,
  purpose: CodePurpose,
  language: Language,
): Omit<Mail, 'to'> {
  const { appName, formatSubject, footer, [purpose]: instruction } = MAIL_TEXT[language];
  return {
    subject: formatSubject(code),
    text: [instruction, code, footer].join('\n\n'),
    html: `<div lang="${language}" style="max-width:420px;margin:auto;font:16px/1.6 sans-serif">
  <h1 style="font:600 24px Georgia,serif">${appName}</h1>
  <p>${instruction}</p>
  <p style="font-size:36px;font-weight:700;letter-spacing:6px">${code}</p>
  <p style="font-size:14px">${footer}</p>
</div>`,
  };
}
