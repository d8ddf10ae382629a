import formBody from '@fastify/formbody';
import { codeSchema, emailSchema, phoneSchema } from '@fishing-chart/core/api/accounts';
import type { FastifyReply } from 'fastify';
import { z, type ZodType } from 'zod';
import type { ServerContext } from '../context';
import { HttpError } from '../http/HttpError';
import { html, sendPage, type Html } from '../http/page';
import type { Server } from '../http/server';
import { getClientKey } from '../rateLimits/clientKey';
import type { Channel, CodeSender } from './CodeSender';
import { findUser } from './users';
import type { VerificationCodes } from './VerificationCodes';

const TITLE = 'Delete your account';

const contactFormSchema = z.object({ contact: z.string() });
const codeFormSchema = contactFormSchema.extend({ code: z.string() });

function renderContactForm(contact: string): Html {
  return html`<p>
      This permanently removes your account, with its spots, catches, photos and messages. To keep
      your spots, export them from the app first.
    </p>
    <form method="post" action="/account/delete">
      <label>
        E-mail or mobile number
        <input
          name="contact"
          value="${contact}"
          autocomplete="username"
          autocapitalize="none"
          required
        />
      </label>
      <button>Send code</button>
    </form>`;
}

function renderCodeForm(contact: string): Html {
  return html`<p>Enter the code sent to <strong>${contact}</strong>. This can’t be undone.</p>
    <form method="post" action="/account/delete/confirm">
      <input type="hidden" name="contact" value="${contact}" />
      <label>
        Code
        <input name="code" inputmode="numeric" autocomplete="one-time-code" required />
      </label>
      <button class="danger">Delete account</button>
    </form>
    <p><a href="/account/delete">Start again</a></p>`;
}

const DELETED_NOTICE = html`<p>
  Your account and everything in it have been removed from our server. Uninstall the app to remove
  the copy on your phone.
</p>`;

function parseField(schema: ZodType<string>, text: string): string {
  const result = schema.safeParse(text);
  if (!result.success) throw new HttpError(400, 'invalid_request', result.error.issues[0]!.message);
  return result.data;
}

function parseContact(text: string): { channel: Channel; recipient: string } {
  return text.includes('@')
    ? { channel: 'email', recipient: parseField(emailSchema, text) }
    : { channel: 'phone', recipient: parseField(phoneSchema, text) };
}

/** Shows a refusal above the form that caused it. */
function sendFormError(reply: FastifyReply, error: unknown, form: Html): FastifyReply {
  if (!(error instanceof HttpError)) throw error;
  const content = html`<p role="alert">${error.message}</p>
    ${form}`;
  return sendPage(reply.code(error.statusCode), TITLE, content);
}

/** The stores require that an account can be deleted without the app. The page needs no script. */
export async function registerDeletionPage(
  server: Server,
  context: ServerContext,
  codes: VerificationCodes,
  codeSender: CodeSender,
): Promise<void> {
  const config = { isPublic: true };

  // A scope of its own keeps form bodies away from the API's routes.
  await server.register(async (scope: Server) => {
    await scope.register(formBody);

    scope.get('/account/delete', { config }, (_request, reply) =>
      sendPage(reply, TITLE, renderContactForm('')),
    );

    scope.post(
      '/account/delete',
      { config, schema: { body: contactFormSchema } },
      async (request, reply) => {
        try {
          const { channel, recipient } = parseContact(request.body.contact);
          const clientKey = getClientKey(request);
          await codeSender.sendCode(channel, { purpose: 'deletion', recipient, clientKey });
          return sendPage(reply, TITLE, renderCodeForm(recipient));
        } catch (error) {
          return sendFormError(reply, error, renderContactForm(request.body.contact));
        }
      },
    );

    scope.post(
      '/account/delete/confirm',
      { config, schema: { body: codeFormSchema } },
      async (request, reply) => {
        try {
          const { channel, recipient } = parseContact(request.body.contact);
          const code = parseField(codeSchema, request.body.code);
          const clientKey = getClientKey(request);
          await codes.redeemCode({ purpose: 'deletion', recipient, clientKey }, code);
          const user = await findUser(context.database, channel, recipient);
          if (user) await context.accountDeletion.deleteAccount(user.id);
          return sendPage(reply, 'Your account is deleted', DELETED_NOTICE);
        } catch (error) {
          return sendFormError(reply, error, renderCodeForm(request.body.contact));
        }
      },
    );
  });
}
