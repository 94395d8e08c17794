/** An expected failure. The app shows the translation `errors.<reason>`, filled from `details`. */
export class DomainError extends Error {
  constructor(reason, message, details = {}) {
    super(message);
    this.name = 'DomainError';
    this.reason = reason;
    this.details = details;
  }
}
