export function runConcurrently(callCount: number, operation) {
  return Promise.all(Array.from({ length: callCount }, () => operation()));
}

/** The number of responses with each error code, and of successful ones as `OK`. */
export function countOutcomes(responses) {
  const countByOutcome = {};
  for (const response of responses) {
    const outcome = response.ok ? 'OK' : response.body.code;
    countByOutcome[outcome] = (countByOutcome[outcome] ?? 0) + 1;
  }
  return countByOutcome;
}
