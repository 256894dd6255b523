import {
  changePasswordSchema,
  forgotPasswordSchema,
  resetPasswordSchema,
  signInSchema,
  signUpSchema,
} from '@tenleaf/rules/schemas';
import { changePassword, signIn, signUp } from './credentials.js';
import { deleteAccount } from './deleteAccount.js';
import { exportFamily } from './exportFamily.js';
import { requestReset, resetPassword } from './passwordReset.js';
import { countPasswordTry } from './passwordTries.js';
import { endToken } from './tokens.js';

const presentSignIn = ({ token, parent }) => ({
  token,
  parent: { id: parent.id, email: parent.email },
});

export const accountRoutes = [
  {
    method: 'post',
    path: '/auth/sign-up',
    access: 'open',
    schemas: { body: signUpSchema },
    async handler(context, { network, body }) {
      await context.rateLimits.signUpsByNetwork(network).spend();
      return presentSignIn(await signUp(context, body));
    },
  },
  {
    method: 'post',
    path: '/auth/sign-in',
    access: 'open',
    schemas: { body: signInSchema },
    async handler(context, { caller, network, body }) {
      const trier = { caller, network, email: body.email };
      return presentSignIn(
        await countPasswordTry(context, trier, () => signIn(context, body, caller)),
      );
    },
  },
  {
    method: 'post',
    path: '/auth/forgot-password',
    access: 'open',
    schemas: { body: forgotPasswordSchema },
    async handler(context, { network, body }) {
      await context.rateLimits.resetMails(network, body.email).spend();
      await context.rateLimits.resetCallsByNetwork(network).spend();
      await requestReset(context, body);
    },
  },
  {
    method: 'post',
    path: '/auth/reset-password',
    access: 'open',
    schemas: { body: resetPasswordSchema },
    async handler(context, { network, body }) {
      await context.rateLimits.resetCallsByNetwork(network).spend();
      return presentSignIn(await resetPassword(context, body));
    },
  },
  {
    method: 'post',
    path: '/auth/sign-out',
    access: 'signedIn',
    handler: (context, { caller }) => endToken(context, caller),
  },
  {
    method: 'put',
    path: '/account/password',
    access: 'signedIn',
    schemas: { body: changePasswordSchema },
    async handler(context, { caller, body }) {
      const trier = { caller, email: caller.email };
      await countPasswordTry(context, trier, () => changePassword(context, caller, body));
    },
  },
  {
    method: 'get',
    path: '/account/export',
    access: 'recent',
    handler: (context, { caller }) => exportFamily(context, caller.parentId),
  },
  {
    method: 'delete',
    path: '/account',
    access: 'recent',
    handler: (context, { caller }) => deleteAccount(context, caller.parentId),
  },
];
