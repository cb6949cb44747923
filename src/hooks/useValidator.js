import { useTranslation } from 'react-i18next';

/**
 * @param {(value: any, values: object) => string | undefined} getErrorKey
 * @returns A react-final-form validator that translates the key.
 */
export const useValidator = getErrorKey => {
  const { t } = useTranslation();
  return (value, values) => {
    const errorKey = getErrorKey(value, values);
    return errorKey && t(errorKey);
  };
};
