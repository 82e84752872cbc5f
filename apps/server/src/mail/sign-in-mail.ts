import type { Locale } from '@restaurant-finder/domain';

import { renderMail } from './mail-layout';
import type { Mail } from './mailer';

export function buildSignInMail(
  email: string,
  code: string,
  lifetimeMinutes: number,
  locale: Locale,
): Mail {
  const texts = {
    de: {
      subject: `${code} ist Ihr Anmeldecode`,
      heading: 'Ihr Anmeldecode',
      introduction: `Geben Sie diesen Code in der App ein. Er ist ${lifetimeMinutes} Minuten gültig.`,
      footer:
        'Sie haben keinen Code angefordert? Dann können Sie diese E-Mail ignorieren. Geben Sie den Code nicht weiter.',
    },
    en: {
      subject: `${code} is your sign-in code`,
      heading: 'Your sign-in code',
      introduction: `Enter this code in the app. It is valid for ${lifetimeMinutes} minutes.`,
      footer: 'If you did not ask for a code, you can ignore this email. Do not share the code.',
    },
  };
  return renderMail(email, { locale, code, ...texts[locale] });
}
