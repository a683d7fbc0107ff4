/** The rejection value of every Billing method. */
export class BillingError extends Error {
  /**
   * @param {'cancelled' | 'unavailable' | 'network'} code
   * @param {string} [message] Technical description, not shown to users.
   * @param {{ cause?: unknown }} [options]
   */
  constructor(code, message = `Billing failed with code "${code}".`, options) {
    super(message, options);
    this.name = 'BillingError';
    this.code = code;
  }
}
