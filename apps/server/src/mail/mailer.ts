export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  /** Rejects if the mail was not accepted, with an error that names no address. */
  send(mail: Mail): Promise<void>;
}

/** The mail server refused the recipient permanently, so a retry cannot succeed. */
export class RecipientRejectedError extends Error {}
