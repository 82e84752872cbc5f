import { DEMO_ACCOUNTS } from '../../dev/demo-data/accounts';
import type { Scenario, ScenarioContext } from '../screenshots/scenario';

function submitEmail(email: string): (context: ScenarioContext) => Promise<void> {
  return async ({ page, texts }) => {
    await page.getByRole('textbox', { name: texts.signIn.email }).fill(email);
    await page.getByRole('button', { name: texts.signIn.sendCode }).tap();
  };
}

const requestCode = submitEmail(DEMO_ACCOUNTS.guest.email);

async function enterWrongCode(context: ScenarioContext): Promise<void> {
  await requestCode(context);
  await context.page.getByRole('textbox', { name: context.texts.signIn.codeLabel }).fill('481027');
}

const emailStep = { screen: 'sign-in', path: '/sign-in' };
const codeStep = { screen: 'sign-in-code', path: '/sign-in', interact: requestCode };
const verification = { ...codeStep, requestPattern: /auth\/sessions/, interact: enterWrongCode };

export const scenarios: Scenario[] = [
  emailStep,
  { ...emailStep, state: 'invalid', interact: submitEmail('gast@') },
  { ...emailStep, state: 'loading', interact: requestCode },
  { ...emailStep, state: 'error', interact: requestCode },
  { ...emailStep, state: 'offline' },

  codeStep,
  { ...codeStep, state: 'offline' },
  ...['invalid', 'loading', 'error'].map((state) => ({ ...verification, state })),
];
