import type { signIn as german } from '../de/sign-in';

export const signIn: typeof german = {
  action: 'Sign in',
  title: 'Sign in',
  message:
    'We’ll email you a code, so you don’t need a password. If you’re new here, we’ll set up your account.',
  email: 'Email address',
  emailPlaceholder: 'name@example.org',
  emailInvalid: 'Please enter a valid email address.',
  sendCode: 'Send code',
  codeTitle: 'Enter your code',
  codeMessage: 'It’s valid for 10 minutes. We sent it to',
  changeEmail: 'Change',
  codeLabel: 'Six-digit code',
  codeIncorrect_one: 'That code isn’t right. 1 attempt left.',
  codeIncorrect_other: 'That code isn’t right. {{count}} attempts left.',
  resend: 'Send a new code',
  resendIn: 'Send a new code in {{time}}',
  resent: 'New code sent',
  unavailableTitle: 'Sign-in unavailable',
  unavailableMessage: 'Please try again later. You can browse venues without signing in.',
  expiredTitle: 'Your session has expired',
  expiredMessage: 'Please sign in again. Your bookings and favourites are still there.',
};
