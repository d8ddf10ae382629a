import {
  emailRequestSchema,
  passwordResetSchema,
  phoneRequestSchema,
  signInSchema,
  signUpSchema,
} from '@fishing-chart/core/api/accounts';
import type { ZodType } from 'zod';
import type { Server } from '../http/server';
import { getClientKey } from '../rateLimits/clientKey';
import type { Authenticator } from './Authenticator';
import type { CodeSender } from './CodeSender';

const EMAIL_CODE_ROUTES = [
  { url: '/auth/signup-code', purpose: 'sign_up' },
  { url: '/auth/reset-code', purpose: 'password_reset' },
] as const;

function createOptions<Body extends ZodType>(body: Body) {
  return { config: { isPublic: true }, schema: { body } };
}

export function registerSignInRoutes(
  server: Server,
  authenticator: Authenticator,
  codeSender: CodeSender,
): void {
  for (const { url, purpose } of EMAIL_CODE_ROUTES) {
    server.post(url, createOptions(emailRequestSchema), async (request, reply) => {
      const clientKey = getClientKey(request);
      await codeSender.sendCode('email', { purpose, recipient: request.body.email, clientKey });
      return reply.code(204).send();
    });
  }

  server.post('/auth/phone-code', createOptions(phoneRequestSchema), async (request, reply) => {
    await codeSender.sendCode('phone', {
      purpose: 'sign_in',
      recipient: request.body.phone,
      clientKey: getClientKey(request),
    });
    return reply.code(204).send();
  });

  server.post('/auth/signup', createOptions(signUpSchema), (request) =>
    authenticator.signUp(request.body, getClientKey(request)),
  );

  server.post('/auth/signin', createOptions(signInSchema), (request) =>
    'phone' in request.body
      ? authenticator.signInWithPhone(request.body, getClientKey(request))
      : authenticator.signInWithPassword(request.body, getClientKey(request)),
  );

  server.post('/auth/reset', createOptions(passwordResetSchema), (request) =>
    authenticator.resetPassword(request.body, getClientKey(request)),
  );
}
