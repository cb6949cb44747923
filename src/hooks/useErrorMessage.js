import { useTranslation } from 'react-i18next';

/**
 * @param {import('../api/errors').ApiError} [error]
 * @returns {string | undefined} The sentence for the error's reason code.
 */
export const useErrorMessage = error => {
  const { t } = useTranslation();
  if (!error) {
    return undefined;
  }
  return t([`errors.${error.code}`, 'errors.internal_error'], {
    count: error.details?.attemptsLeft,
    context: error.details?.format,
    replace: error.details,
  });
};
