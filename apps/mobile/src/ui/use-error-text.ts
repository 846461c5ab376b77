import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../api/failures.ts';

interface ErrorText {
  /** Translates a thrown error. */
  translateError: (error: unknown) => string;
  /** Translates the code of an API error or of a validation issue. */
  translateCode: (code: string, defaultText?: string) => string;
}

/** Looks a code up under `errors` in the messages of every feature, so codes are unique across the app. */
export function useErrorText(): ErrorText {
  const { t, i18n } = useTranslation();
  const findText = (code: string, defaultValue: string): string => {
    const namespace = [i18n.options.ns ?? []]
      .flat()
      .find((name) => i18n.getResource(i18n.language, name, `errors.${code}`));
    return namespace ? i18n.getResource(i18n.language, namespace, `errors.${code}`) : defaultValue;
  };
  return {
    translateError: (error) => findText(getErrorCode(error), t('errors.unexpected')),
    translateCode: (code, defaultText = t('errors.invalid_value')) => findText(code, defaultText),
  };
}
