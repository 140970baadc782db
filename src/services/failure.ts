import type { ErrorBody } from '@liftlane/core/api/errors';
import type { TFunction } from 'i18next';

/** The server's refusal, or no answer from it at all. */
export type Failure =
  ErrorBody | { code: 'unreachable'; message?: undefined; fields?: undefined };

export type Reply =
  { data: unknown; error?: undefined } | { data?: undefined; error: Failure };

/** Undefined for a fault of the phone's own, such as a full disk. */
export function asFailure(error: unknown): Failure | undefined {
  const isFailure =
    typeof error === 'object' &&
    error !== null &&
    'code' in error &&
    !('stack' in error);
  return isFailure ? (error as Failure) : undefined;
}

export function describeFailure(t: TFunction, error: unknown): string {
  const failure = asFailure(error);
  return failure
    ? (failure.message ?? t('common.unreachable'))
    : t('common.unexpected');
}
