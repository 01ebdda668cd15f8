import type { AdminErrorBody } from '../../src/domain/admin/protocol';
import type { ApiErrorCode } from '../../src/domain/apiError';

/** Thrown from anywhere below a route. Inside a transaction it also undoes every write. */
export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    message: string,
    readonly details: Pick<AdminErrorBody, 'field' | 'problems'> = {},
  ) {
    super(message);
  }
}

export function createAccountDeletedError(): ApiError {
  return new ApiError('account-deleted', 'This account has been deleted.');
}
