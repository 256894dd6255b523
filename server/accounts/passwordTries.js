/**
 * Runs a check of a password, and counts it against the caller unless it succeeds. It is counted
 * first, so that guesses sent at once can't slip past the limit.
 *
 * A device that is signed in to the account has a count of its own: nobody else, even on the same
 * network, can close the parent gate on it.
 */
export async function countPasswordTry({ rateLimits }, { caller, network, email }, check) {
  const counters =
    caller?.email === email
      ? [rateLimits.passwordTries(caller.tokenHash)]
      : [rateLimits.passwordTries(network, email), rateLimits.passwordTriesByNetwork(network)];

  for (const counter of counters) await counter.spend();
  const result = await check();
  // The work is done, so a refund that fails must not turn it into an error.
  await Promise.allSettled(counters.map((counter) => counter.refund()));
  return result;
}
