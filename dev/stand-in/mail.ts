import { Router } from 'express';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import type { StandInContext } from './context';
import { escapeMarkup, renderPage, renderTable } from './markup';

export interface MailMessage {
  id: number;
  to: string[];
  subject: string;
  text: string;
  html: string;
  /** Unparsed header values by lower-case name. */
  headers: Record<string, string>;
}

/** Creates an SMTP server that stores every message, and the inbox router for /mail. */
export function createMailService(context: StandInContext) {
  let messages: MailMessage[] = [];
  context.onReset(() => {
    messages = [];
  });

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback) {
      simpleParser(stream).then((mail) => {
        messages.unshift({
          id: messages.length + 1,
          to: session.envelope.rcptTo.map((recipient) => recipient.address),
          subject: mail.subject ?? '',
          text: mail.text ?? '',
          html: mail.html || '',
          headers: Object.fromEntries(
            mail.headerLines.map(({ key, line }) => [key, line.slice(key.length + 1).trim()]),
          ),
        });
        callback();
      }, callback);
    },
  });

  const router = Router();
  router.get('/', (_request, response) => {
    const rows = messages.map((message) => [
      escapeMarkup(message.to.join(', ')),
      `<a href="/mail/messages/${message.id}">${escapeMarkup(message.subject)}</a>`,
    ]);
    const body = rows.length > 0 ? renderTable(['To', 'Subject'], rows) : '<p>No mail yet.</p>';
    response.set('Refresh', '3').send(renderPage('Inbox', body));
  });
  router.get('/messages', (_request, response) => {
    response.json(messages);
  });
  router.get('/messages/:id', (request, response) => {
    const message = messages.find(({ id }) => String(id) === request.params.id);
    if (!message) {
      response.sendStatus(404);
      return;
    }
    response.send(
      message.html || renderPage(message.subject, `<pre>${escapeMarkup(message.text)}</pre>`),
    );
  });

  return { smtpServer, router };
}
