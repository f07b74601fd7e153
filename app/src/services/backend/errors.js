// A 401, a 408 and a 429 say nothing about the request itself.
const NOT_A_VERDICT = [401, 408, 429];

/**
 * A call that gave no data. `code` is one of the API's, or else:
 * - `offline`: the phone has no network, and nothing was sent
 * - `unreachable`: no reply, or one that is not our server's; the request may have arrived
 * - `signed_out`: the call's account is not the one signed in
 * - `storage_locked`: the tokens can't be read just now
 * - `aborted`: the caller gave up
 * - `refused`: a 4xx without a code
 */
export class BackendError extends Error {
  name = "BackendError";

  constructor(code, { status = null, retryAfterMs = null, timedOut = false, cause } = {}) {
    super(code, { cause });
    Object.assign(this, { code, status, retryAfterMs, timedOut });
    /** The server said no, and would say so again. Any other failure is worth a retry. */
    this.refused = status >= 400 && status < 500 && !NOT_A_VERDICT.includes(status);
  }
}

export const isPassing = (error) => error instanceof BackendError && !error.refused;
