import { object } from 'yup';
import { LIMITS, text } from './fields.js';

const email = text((value) => value.trim().toLowerCase())
  .required('Enter your email address.')
  .max(LIMITS.email.max, 'That address is too long.')
  .email('That doesn’t look like an email address.');

const password = (whenMissing) =>
  text()
    .required(whenMissing)
    .max(LIMITS.password.max, `Use at most ${LIMITS.password.max} characters.`);

const TOO_SHORT = `Use at least ${LIMITS.password.min} characters.`;
const newPassword = password(TOO_SHORT).min(LIMITS.password.min, TOO_SHORT);

const ENTER_CODE = `Enter the ${LIMITS.resetCode.length}-digit code from the email.`;
const resetCode = text((value) => value.replace(/[\s-]/g, ''))
  .required(ENTER_CODE)
  .matches(new RegExp(`^\\d{${LIMITS.resetCode.length}}$`), ENTER_CODE);

export const signInSchema = object({ email, password: password('Enter your password.') });

export const signUpSchema = object({ email, password: newPassword });

export const forgotPasswordSchema = object({ email });

export const resetPasswordSchema = object({ email, code: resetCode, password: newPassword });

export const changePasswordSchema = object({
  currentPassword: password('Enter your current password.'),
  password: newPassword,
});

const SAY_MORE = `Tell us a little more: at least ${LIMITS.feedback.min} characters.`;

export const feedbackSchema = object({
  text: text((value) => value.trim())
    .required(SAY_MORE)
    .min(LIMITS.feedback.min, SAY_MORE)
    .max(LIMITS.feedback.max, `Please keep it to ${LIMITS.feedback.max} characters.`),
});
