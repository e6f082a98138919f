import escapeHtml from 'escape-html';
import {type FastifyInstance, fastify} from 'fastify';

import type {InboxMessage} from './smtpInbox';

const STYLE = `
  body { font: 16px system-ui; max-width: 48rem; margin: 2rem auto; padding: 0 1rem; background: #f5f4f0; color: #161a2e }
  article { background: #fff; border: 1px solid #dfded8; border-radius: 16px; padding: 0.5rem 1.5rem 1.5rem; margin-bottom: 1rem }
  pre { white-space: pre-wrap }`;

function renderMessage(
  {recipients, mail}: InboxMessage,
  index: number,
): string {
  const fileName = escapeHtml(mail.attachments[0]?.filename);
  return `<article>
    <h2>${escapeHtml(mail.subject)}</h2>
    <p>To ${escapeHtml(recipients.join(', '))} · Reply-To ${escapeHtml(mail.replyTo?.text)} · ${mail.date?.toLocaleString()}</p>
    <pre>${escapeHtml(mail.text)}</pre>
    <a href="/attachments/${index}" download="${fileName}">${fileName}</a>
  </article>`;
}

/** Serves the inbox's messages as one page, newest first. */
export function createInboxSite(messages: InboxMessage[]): FastifyInstance {
  const site = fastify();
  site.get('/', (_request, reply) =>
    reply.type('text/html; charset=utf-8').send(
      `<!doctype html><title>Support inbox</title><style>${STYLE}</style>
      <h1>Support inbox</h1>
      ${messages.map(renderMessage).reverse().join('') || '<p>Send a log from the app, then reload.</p>'}`,
    ),
  );
  site.get<{Params: {index: string}}>(
    '/attachments/:index',
    (request, reply) => {
      const attachment =
        messages[Number(request.params.index)]?.mail.attachments[0];
      return attachment ? reply.send(attachment.content) : reply.callNotFound();
    },
  );
  return site;
}
