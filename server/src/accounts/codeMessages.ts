import { CODE_LIFETIME_MINUTES } from '@fishing-chart/core/api/accounts';
import type { CodePurpose } from './VerificationCodes';

const ACTIONS: Record<CodePurpose, string> = {
  sign_up: 'create your Offline Fishing Chart account',
  sign_in: 'sign in to Offline Fishing Chart',
  password_reset: 'reset your Offline Fishing Chart password',
  deletion: 'permanently delete your Offline Fishing Chart account',
};

// All text here is ASCII: one curly apostrophe would cut an SMS segment from 160 characters to 70.
const FOOTER = "If this wasn't you, ignore it.";

/**
 * A request that does not apply to its recipient gets an explanation in place of the code. Only
 * the recipient learns whether there is an account.
 */
export function composeCodeMessage(purpose: CodePurpose, code: string, hasAccount: boolean) {
  if (purpose === 'sign_up' && hasAccount) {
    return {
      subject: 'You already have an account',
      text: `You already have an Offline Fishing Chart account. Sign in, or tap "Forgot password?" in the app. ${FOOTER}`,
    };
  }
  if ((purpose === 'password_reset' || purpose === 'deletion') && !hasAccount) {
    return {
      subject: 'No account was found',
      text: `No Offline Fishing Chart account uses this address or number. You may have signed up with another. ${FOOTER}`,
    };
  }
  return {
    subject: `Your code to ${ACTIONS[purpose]}`,
    text: `${code} is your code to ${ACTIONS[purpose]}. It lasts ${CODE_LIFETIME_MINUTES} minutes. Never share it. ${FOOTER}`,
  };
}
