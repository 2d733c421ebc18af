import { DeviceError } from '@/services/device-error';
import { ApiError } from '@berthbook/client/api-error';
import { findErrorCode } from '@berthbook/domain/errors';
import { useTranslation } from 'react-i18next';

interface ErrorMessages {
  /** A message that this version of the app does not know is shown as the server sent it. */
  translateMessage: (englishMessage: string) => string;
  describeError: (error: unknown) => string;
}

export function useErrorMessage(): ErrorMessages {
  const { t } = useTranslation();

  function translateMessage(englishMessage: string): string {
    const code = findErrorCode(englishMessage);
    return code ? t(`errors.${code}`) : englishMessage;
  }

  function describeError(error: unknown): string {
    // A field's message names the cause; the message of the whole error may not.
    if (error instanceof ApiError) return translateMessage(Object.values(error.fields)[0] ?? error.message);
    return t(error instanceof DeviceError ? `errors.${error.code}` : 'errors.unexpected');
  }

  return { translateMessage, describeError };
}
