/** Every failed call. `code` is the server's, or `offline`, `timeout` or `unavailable` when it sent none. */
export class ApiError extends Error {
  constructor(code, { status = 0, problem = {} } = {}) {
    super(code);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.fields = problem.fields;
    this.problem = problem;
  }

  static from({ code, response }) {
    if (!response?.status) return new ApiError(['ECONNABORTED', 'ETIMEDOUT'].includes(code) ? 'timeout' : 'offline');
    const problem = response.data?.code
      ? response.data
      : { code: response.status === 413 ? 'too_large' : 'unavailable' };
    return new ApiError(problem.code, { status: response.status, problem });
  }
}
