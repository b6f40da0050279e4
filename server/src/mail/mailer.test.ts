import { once } from 'node:events';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';
import { afterAll, expect, test } from 'vitest';

import { composeCodeMail } from '../auth/code-mail.js';
import { createSmtpMailer } from './mailer.js';

const received = [];
const smtpServer = new SMTPServer({
  disabledCommands: ['STARTTLS'],
  disableReverseLookup: true,
  allowInsecureAuth: true,
  onAuth({ username, password }, _session, callback) {
    callback(password === 'p@ss' ? null : new Error('Invalid login'), { user: username });
  },
  async onData(stream, { envelope }, callback) {
    received.push({ recipient: envelope.rcptTo[0].address, source: await text(stream) });
    callback();
  },
});
const listener = smtpServer.listen(0, '127.0.0.1');
await once(listener, 'listening');
afterAll(() => smtpServer.close());

function sendCodeMail(password, language) {
  const url = `smtp://sender:${encodeURIComponent(password)}@127.0.0.1:${listener.address().port}`;
  const mail = { to: 'user@example.com', ...composeCodeMail('123456', 'signIn', language) };
  return createSmtpMailer(url, 'Tararekha <sender@example.com>').send(mail);
}

test('delivers a code over authenticated SMTP', async () => {
  await sendCodeMail('p@ss', 'en');

  expect(received.at(-1).recipient).toBe('user@example.com');
  expect(received.at(-1).source).toContain('Subject: 123456 is your Tararekha code');
});

test('delivers Hindi text intact', async () => {
  await sendCodeMail('p@ss', 'hi');

  const [, base64] = received.at(-1).source.match(/base64\r\n\r\n([\s\S]+?)\r\n--/);
  expect(Buffer.from(base64, 'base64').toString()).toContain('यह कोड ऐप में डालें');
});

test('rejects when the SMTP server refuses the login', async () => {
  await expect(sendCodeMail('incorrect', 'en')).rejects.toMatchObject({ code: 'EAUTH' });
});
