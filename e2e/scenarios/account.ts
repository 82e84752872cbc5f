import { DEMO_ACCOUNTS } from '../../dev/demo-data/accounts';
import type { Scenario, ScenarioContext } from '../screenshots/scenario';

function submitEmail(email: string): (context: ScenarioContext) => Promise<void> {
  return async ({ page, texts }) => {
    await page.getByRole('textbox', { name: texts.signIn.email }).fill(email);
    await page.getByRole('button', { name: texts.signIn.sendCode }).tap();
  };
}

const requestCode = submitEmail(DEMO_ACCOUNTS.guest.email);
const signIn = { screen: 'sign-in', path: '/sign-in' };
const account = { screen: 'account', path: '/account', account: 'guest' } as const;
const profile = { screen: 'profile', path: '/settings/profile', account: 'guest' } as const;
const feedback = { screen: 'feedback', path: '/settings/feedback', account: 'guest' } as const;
const deletion = {
  screen: 'delete-account',
  path: '/settings/delete-account',
  account: 'guest',
} as const;

export const scenarios: Scenario[] = [
  signIn,
  { ...signIn, state: 'invalid', interact: submitEmail('gast@') },
  { ...signIn, state: 'error', interact: requestCode },
  { ...signIn, state: 'offline' },
  { ...signIn, screen: 'sign-in-code', interact: requestCode },
  {
    ...signIn,
    screen: 'sign-in-code',
    state: 'invalid',
    async interact(context) {
      await requestCode(context);
      const input = context.page.getByRole('textbox', { name: context.texts.signIn.codeLabel });
      await input.fill('481027');
    },
  },

  account,
  { ...account, state: 'signed-out', account: undefined },
  { ...account, state: 'operator', account: 'operator' },
  { ...account, state: 'offline' },
  {
    ...account,
    state: 'language',
    interact: ({ page, texts }) => page.getByRole('button', { name: texts.account.language }).tap(),
  },

  ...[profile, feedback, deletion].flatMap((scenario) => [
    scenario,
    { ...scenario, state: 'offline' },
    { ...scenario, state: 'signed-out', account: undefined },
  ]),
  {
    ...profile,
    state: 'invalid',
    async interact({ page, texts }) {
      await page.getByRole('textbox', { name: texts.booking.form.phone }).fill('12');
      await page.getByRole('button', { name: texts.common.save }).tap();
    },
  },
  {
    ...feedback,
    state: 'invalid',
    interact: ({ page, texts }) =>
      page.getByRole('button', { name: texts.account.feedback.submit }).tap(),
  },
  { screen: 'licences', path: '/settings/licences' },
];
