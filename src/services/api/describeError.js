const MESSAGES = {
  offline: 'You’re offline. Check your connection and try again.',
  unexpectedReply: 'Tenleaf can’t be reached from this network right now. Try again in a moment.',
  wrongCredentials: 'That email and password don’t match.',
  emailTaken: 'That email already has an account. Try signing in.',
  rateLimited: 'That’s a lot of tries. Wait a few minutes, then try again.',
  childNotFound: 'This child’s profile has been deleted.',
  slotUnavailable: 'That slot is no longer free.',
  recentSignInNeeded: 'We had to check that it’s still you. Please try that once more.',
  declined: 'The store declined the purchase. You weren’t charged.',
  cancelled: 'Purchase canceled. Nothing changed.',
  purchaseRefused: 'We couldn’t confirm that purchase with the store, so no slot was added.',
  receiptUsed: 'That purchase belongs to another Tenleaf account.',
};

export const describeError = (error) =>
  MESSAGES[error?.code] ?? 'Something went wrong on our side. Try again in a moment.';
