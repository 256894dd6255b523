import { describeError } from '@/services/api/describeError';
import { Notice } from './Notice';

const NOT_FAULTS = ['recentSignInNeeded', 'cancelled'];

/** Why an action didn't happen, if it didn't. */
export function ErrorNotice({ error, plain }) {
  if (!error) return null;
  const tone = NOT_FAULTS.includes(error.code) ? 'muted' : 'error';
  return <Notice plain={plain} tone={tone} message={describeError(error)} />;
}
