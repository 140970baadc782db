import {
  API_ERRORS,
  type ErrorBody,
  type ErrorCode,
} from '@liftlane/core/api/errors';

/** A refusal whose message is fit to show to a user. */
export class ApiError extends Error {
  readonly status: number;
  readonly body: ErrorBody;

  constructor(
    code: ErrorCode,
    message: string = API_ERRORS[code][1],
    fields?: ErrorBody['fields'],
  ) {
    super(message);
    this.status = API_ERRORS[code][0];
    this.body = { code, message, fields };
  }
}

export function invalidField(field: string, message: string): ApiError {
  return new ApiError('invalid_input', message, { [field]: message });
}

export function notFound(): ApiError {
  return new ApiError('not_found');
}
