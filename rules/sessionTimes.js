import { clamp } from 'date-fns/clamp';

/** Holds a device's times between the plan's issue and the session's arrival. */
export function holdSessionTimes(upload, { issuedAt, arrivedAt }) {
  // Two servers' clocks can differ, so the issue can seem to come after the arrival.
  const earliest = new Date(Math.min(new Date(issuedAt), arrivedAt));
  const hold = (time, start, end) => clamp(new Date(time), { start, end });
  const endedAt = hold(upload.endedAt, earliest, arrivedAt);
  const startedAt = hold(upload.startedAt, earliest, endedAt);
  const attempts = upload.attempts.map((attempt) => ({
    ...attempt,
    answeredAt: hold(attempt.answeredAt, startedAt, endedAt),
  }));
  return { ...upload, startedAt, endedAt, attempts };
}
