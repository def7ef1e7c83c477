import type { TFunction } from 'i18next';
import Joi from 'joi';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;
const MAX_NAME_LENGTH = 80;
export const RESET_CODE_LENGTH = 6;

type FieldName = 'displayName' | 'email' | 'currentPassword' | 'newPassword' | 'code';

/** The validation rule of each account field, with translated messages. */
export function createFieldSchemas(t: TFunction<'auth'>): Record<FieldName, Joi.StringSchema> {
  const password = Joi.string()
    .max(MAX_PASSWORD_LENGTH)
    .messages({ 'string.max': t('validation.tooLong', { length: MAX_PASSWORD_LENGTH }) });
  const tooShortMessage = t('validation.tooShort', { length: MIN_PASSWORD_LENGTH });
  const invalidCodeMessage = t('validation.codeInvalid', { length: RESET_CODE_LENGTH });

  return {
    displayName: Joi.string()
      .trim()
      .max(MAX_NAME_LENGTH)
      .messages({
        'string.empty': t('validation.nameRequired'),
        'string.max': t('validation.tooLong', { length: MAX_NAME_LENGTH }),
      }),
    // The build of joi that Metro resolves has no list of top-level domains.
    email: Joi.string()
      .trim()
      .email({ tlds: false })
      .messages({
        'string.empty': t('validation.emailRequired'),
        'string.email': t('validation.emailInvalid'),
      }),
    currentPassword: password.messages({ 'string.empty': t('validation.passwordRequired') }),
    newPassword: password
      .min(MIN_PASSWORD_LENGTH)
      .messages({ 'string.empty': tooShortMessage, 'string.min': tooShortMessage }),
    code: Joi.string()
      .replace(/\s/g, '')
      .pattern(new RegExp(`^\\d{${RESET_CODE_LENGTH}}$`))
      .messages({ 'string.empty': invalidCodeMessage, 'string.pattern.base': invalidCodeMessage }),
  };
}
