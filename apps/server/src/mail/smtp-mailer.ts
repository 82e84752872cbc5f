import { createTransport } from 'nodemailer';

import { type Mailer, RecipientRejectedError } from './mailer';

const SMTP_TIMEOUT_MS = 10_000;

interface SmtpFailure {
  code?: string;
  command?: string;
  responseCode?: number;
}

/** The server's response often repeats the address, so only its codes are kept. */
function toMailError({ code = 'unknown', command, responseCode = 0 }: SmtpFailure): Error {
  const message = `SMTP delivery failed with code ${code} and response code ${responseCode}`;
  return command === 'RCPT TO' && responseCode >= 500
    ? new RecipientRejectedError(message)
    : new Error(message);
}

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async send(mail) {
      await transport
        .sendMail({ ...mail, from, headers: { 'Auto-Submitted': 'auto-generated' } })
        .catch((failure: SmtpFailure) => {
          throw toMailError(failure);
        });
    },
  };
}
