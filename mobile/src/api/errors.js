import { t } from 'i18next';
import { translateSentence } from '../i18n';

export class ApiError extends Error {
  /** `status` is 0 when no answer came. The rest is the server's error body. */
  constructor(status, { code, message, fields, details }) {
    super(message ? translateSentence(message) : t(`errors.${code}`));
    Object.assign(this, { status, code, fields, details });
  }

  /** Whether sending the very same thing again may work. */
  get isRetryable() {
    return this.status === 0 || this.status === 429 || this.status >= 500;
  }
}

export const deviceError = code => new ApiError(0, { code });
