import { useTranslation } from 'react-i18next';

import { getFailureKind, hasErrorCode } from '@/services/api/ApiError';

import { isUnauthorized } from './requestErrors';

const DESCRIBED_CODES = [
  'code_invalid',
  'code_attempts_exceeded',
  'link_expired',
  'link_used',
  'rate_limited',
] as const;

/** Returns a function that describes a failed account request and its next step. */
export function useErrorMessage() {
  const { t } = useTranslation(['auth', 'common']);
  return (error: unknown): string => {
    const code = DESCRIBED_CODES.find((candidate) => hasErrorCode(error, candidate));
    if (code) return t(`errors.${code}`);
    if (isUnauthorized(error)) return t('errors.sessionEnded');
    const kind = getFailureKind(error);
    return `${t(`common:failure.${kind}.title`)}. ${t(`common:failure.${kind}.message`)}`;
  };
}
