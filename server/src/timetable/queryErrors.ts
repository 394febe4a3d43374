/** The request names an id that the timetable does not contain. The API answers 404. */
export class UnknownIdError extends Error {
  constructor(kind: string, id: string) {
    super(`Unknown ${kind} id ${JSON.stringify(id)}`);
  }
}

/** A parameter passed its schema but cannot be used. The API answers 400. */
export class InvalidParameterError extends Error {
  constructor(parameterName: string, reason: string) {
    super(`${parameterName}: ${reason}`);
  }
}

/** The request exceeds a capacity limit and can succeed later. The API answers 503. */
export class OverloadError extends Error {}
