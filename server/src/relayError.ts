/** A refusal whose message the app shows to its user. */
export class RelayError extends Error {
  readonly statusCode: number;

  constructor(statusCode: number, userMessage: string, options?: ErrorOptions) {
    super(userMessage, options);
    this.statusCode = statusCode;
  }
}
