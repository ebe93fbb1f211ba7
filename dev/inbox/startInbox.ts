import { once } from 'node:events';
import { createServer } from 'node:http';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import type { LocalEnvironment } from '../localEnvironment';
import type { InboxMessage } from './inboxClient';
import { renderInboxPage } from './inboxPage';

const MAX_MESSAGE_COUNT = 1000;

function createSmtpServer(onMessage: (message: InboxMessage) => void): SMTPServer {
  return new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        for (const { address } of session.envelope.rcptTo) {
          onMessage({ to: address, subject, text, receivedAt: Date.now() });
        }
        callback();
      }, callback);
    },
  });
}

/** Keeps mail in memory, and serves it as a page at `/` and as JSON at `/messages?to=`. */
export async function startInbox({ host, ports, inboxUrl }: LocalEnvironment): Promise<void> {
  let messages: InboxMessage[] = [];
  const smtpServer = createSmtpServer(message => {
    messages = [message, ...messages].slice(0, MAX_MESSAGE_COUNT);
  });
  const httpServer = createServer((request, response) => {
    const { pathname, searchParams } = new URL(request.url ?? '/', inboxUrl);
    const recipient = searchParams.get('to');
    const selected = messages.filter(({ to }) => recipient === null || to === recipient);
    if (pathname === '/messages') {
      response.writeHead(200, {
        'Content-Type': 'application/json',
        'Access-Control-Allow-Origin': '*',
      });
      response.end(JSON.stringify(selected));
    } else {
      response.writeHead(200, { 'Content-Type': 'text/html; charset=utf-8' });
      response.end(renderInboxPage(selected));
    }
  });
  await once(smtpServer.listen(ports.smtp, host), 'listening');
  await once(httpServer.listen(ports.inbox, host), 'listening');
}
