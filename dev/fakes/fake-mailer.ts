import type { Mail, Mailer } from '../../apps/server/src/mail/mailer';

export interface FakeMailer extends Mailer {
  sentMails: Mail[];
  /** While true, `send` rejects. */
  isFailing: boolean;
  /** Returns the code of the latest sign-in mail to `email`. */
  getSignInCode(email: string): string;
}

export function createFakeMailer(onSend?: (mail: Mail) => void): FakeMailer {
  const mailer: FakeMailer = {
    sentMails: [],
    isFailing: false,
    send(mail) {
      if (mailer.isFailing) return Promise.reject(new Error('isFailing is true'));
      mailer.sentMails.push(mail);
      onSend?.(mail);
      return Promise.resolve();
    },
    getSignInCode(email) {
      const code = mailer.sentMails
        .filter((mail) => mail.to === email)
        .flatMap((mail) => /^\d{6}\b/.exec(mail.subject) ?? [])
        .at(-1);
      if (!code) throw new Error(`No sign-in mail was sent to ${email}`);
      return code;
    },
  };
  return mailer;
}
