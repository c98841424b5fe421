import type { ErrorCode, Schemas } from '@/types/models';

const RETRYABLE_STATUSES = [401, 408, 429];

/** A failure with a code that the app can translate. */
export class AppError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    /** True when repeating the same request cannot succeed. */
    readonly isRefusal: boolean = false,
    /** The server's whole error response, which for `stale_rev` includes the order. */
    readonly body: unknown = null,
  ) {
    super(message);
    this.name = 'AppError';
  }
}

export function createResponseError(status: number, body: Schemas['ErrorResponse']): AppError {
  const isRefusal =
    status < 500 && !RETRYABLE_STATUSES.includes(status) && body.code !== 'inactive';
  return new AppError(body.code, body.detail, isRefusal, body);
}

export function getErrorCode(error: unknown): ErrorCode {
  return error instanceof AppError ? error.code : 'internal_error';
}

/** Reports a failed write to the phone's storage as `storage_full`, its only cause in practice. */
export async function guardStorageWrite<Result>(write: Promise<Result>): Promise<Result> {
  try {
    return await write;
  } catch (error) {
    throw new AppError('storage_full', `Storage write failed: ${String(error)}`);
  }
}
