import { type } from 'arktype';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 200;
export const RESET_CODE_LENGTH = 6;
export const RESET_CODE_LIFETIME_MINUTES = 10;
export const MAX_RESET_ATTEMPT_COUNT = 5;

const passwordSchema = type('string').atMostLength(MAX_PASSWORD_LENGTH).configure({ message: 'too_long' });

export const currentPasswordSchema = passwordSchema.narrow(
  (password, context) => password !== '' || context.reject({ message: 'required', expected: 'non-empty' }),
);

export const newPasswordSchema = passwordSchema.narrow(
  (password, context) =>
    password.length >= MIN_PASSWORD_LENGTH ||
    context.reject({ message: 'password_too_short', expected: `at least ${MIN_PASSWORD_LENGTH} characters` }),
);

/** Accepts spaces between the digits. */
export const resetCodeSchema = type('string').pipe((text, context) => {
  const code = text.replace(/\s/g, '');
  return code.length === RESET_CODE_LENGTH && /^\d+$/.test(code)
    ? code
    : context.error({ message: 'malformed_reset_code', expected: `${RESET_CODE_LENGTH} digits` });
});
