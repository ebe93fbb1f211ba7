import { createElement } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';

import type { InboxMessage } from './inboxClient';

const STYLES = `
  :root { color-scheme: light dark; font: 16px/1.5 system-ui, sans-serif }
  body { max-width: 40rem; margin: 2rem auto; padding: 0 1rem }
  article { border-top: 1px solid GrayText }
  pre { font: inherit; white-space: pre-wrap }`;

function renderMessage({ to, subject, text, receivedAt }: InboxMessage): string {
  return renderToStaticMarkup(
    createElement(
      'article',
      null,
      createElement('h2', null, subject),
      createElement('small', null, `To ${to} at ${new Date(receivedAt).toLocaleTimeString()}`),
      createElement('pre', null, text),
    ),
  );
}

export function renderInboxPage(messages: InboxMessage[]): string {
  return `<!doctype html>
    <html lang="en">
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width">
    <meta http-equiv="refresh" content="5">
    <title>Sandook local inbox</title>
    <style>${STYLES}</style>
    <h1>Local inbox</h1>
    ${messages.map(renderMessage).join('') || '<p>No mail yet. Ask the app for a sign-in code.</p>'}`;
}
