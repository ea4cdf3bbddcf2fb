import { UserFacingError } from '@Domain/Errors/userFacingError';

export class TimeoutError extends UserFacingError {
  constructor() {
    super('It took too long to respond. Please try again.');
  }
}

/** Rejects with `TimeoutError` if `operation` is still pending after `timeoutMs`. */
export function withTimeout<Result>(
  operation: Promise<Result>,
  timeoutMs: number,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new TimeoutError()), timeoutMs);
    operation.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
