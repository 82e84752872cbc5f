import type { Scenario, ScenarioContext } from '../screenshots/scenario';

function saveProfile({ page, texts }: ScenarioContext): Promise<void> {
  return page.getByRole('button', { name: texts.common.save }).tap();
}

function sendFeedback({ page, texts }: ScenarioContext): Promise<void> {
  return page.getByRole('button', { name: texts.account.feedback.submit }).tap();
}

const account = { screen: 'account', path: '/account', account: 'guest' } as const;
const profile = { screen: 'profile', path: '/settings/profile', account: 'guest' } as const;
const feedback = { screen: 'feedback', path: '/settings/feedback', account: 'guest' } as const;
const deletion = {
  screen: 'delete-account',
  path: '/settings/delete-account',
  account: 'guest',
} as const;

export const scenarios: Scenario[] = [
  account,
  { ...account, state: 'signed-out', account: undefined },
  { ...account, state: 'operator', account: 'operator' },
  { ...account, state: 'moderator', account: 'moderator' },
  {
    ...account,
    state: 'offline',
    interact: ({ page }) => page.getByText(/^Version /).scrollIntoViewIfNeeded(),
  },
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
    async interact(context) {
      await context.page
        .getByRole('textbox', { name: context.texts.booking.form.phone })
        .fill('12');
      await saveProfile(context);
    },
  },
  { ...profile, state: 'error', requestPattern: /\/api\/account$/, interact: saveProfile },
  { ...feedback, state: 'invalid', interact: sendFeedback },
  {
    ...feedback,
    state: 'error',
    requestPattern: /\/api\/feedback/,
    async interact(context) {
      const input = context.page.getByRole('textbox', {
        name: context.texts.account.feedback.label,
      });
      await input.fill('Bitte nehmen Sie auch Eisdielen auf.');
      await sendFeedback(context);
    },
  },
  {
    ...deletion,
    state: 'error',
    requestPattern: /\/api\/account$/,
    interact: ({ page, texts }) =>
      page.getByRole('button', { name: texts.account.deletion.title }).tap(),
  },
  { screen: 'licences', path: '/settings/licences' },
];
