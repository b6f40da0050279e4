import { Router } from 'express';

import type { Mail, Mailer } from '../src/mail/mailer.js';

const MAX_MESSAGE_COUNT = 1_000;
const PAGE_MESSAGE_COUNT = 20;

interface InboxMessage extends Mail {
  code: string | undefined;
  sentAt: Date;
}

/** Keeps mail in memory instead of sending it. */
export class InboxMailer implements Mailer {
  private messages: InboxMessage[] = [];

  async send(mail: Mail): Promise<void> {
    const message = { ...mail, code: mail.text.match(/\d{6}/)?.[0], sentAt: new Date() };
    this.messages = [message, ...this.messages].slice(0, MAX_MESSAGE_COUNT);
  }

  /** Newest first. */
  listMessages(email?: string): InboxMessage[] {
    return this.messages.filter(({ to }) => !email || to === email.trim().toLowerCase());
  }
}

function escapeHtml(text: string): string {
  return text.replaceAll(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function renderInbox(messages: InboxMessage[]): string {
  const items = messages.map(
    ({ to, code, sentAt }) =>
      `<li><b>${code}</b> ${escapeHtml(to)} <small>${sentAt.toLocaleTimeString()}</small></li>`,
  );
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="refresh" content="5">
<title>Tararekha development inbox</title>
<style>
  body { color-scheme: light dark; font: 16px/1.5 system-ui; max-width: 32rem; margin: 2rem auto; padding: 0 1rem }
  ul { list-style: none; padding: 0 }
  li { border-top: 1px solid #8884; padding: .75rem 0; overflow-wrap: anywhere }
  b { display: block; font-size: 2rem; letter-spacing: .15em; user-select: all }
</style>
<h1>Development inbox</h1>
${items.length > 0 ? `<ul>${items.join('')}</ul>` : '<p>Ask for a code in the app and it appears here.</p>'}
</html>`;
}

export function createInboxRouter(inbox: InboxMailer): Router {
  return Router()
    .get('/dev/inbox', (_request, response) => {
      response.send(renderInbox(inbox.listMessages().slice(0, PAGE_MESSAGE_COUNT)));
    })
    .get('/dev/inbox.json', (request, response) => {
      response.json({ messages: inbox.listMessages(request.query.email?.toString()) });
    });
}
