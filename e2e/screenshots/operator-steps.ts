import { getDemoId, getDemoVenueId } from '../../dev/demo-data/demo-id';
import { composePicture } from '../../dev/demo-data/pictures/compose-picture';
import type { ScenarioContext } from './scenario';

type Texts = ScenarioContext['texts'];
type Step = (context: ScenarioContext) => Promise<unknown>;

export const PUBLISHED_VENUE = 'Zur Alten Kelter';

export function tapButton(selectName: (texts: Texts) => string | RegExp): Step {
  return ({ page, texts }) =>
    page
      .getByRole('button', { name: selectName(texts) })
      .first()
      .tap();
}

export function runSteps(...steps: Step[]): Step {
  return async (context) => {
    for (const step of steps) await step(context).then(context.waitUntilIdle);
  };
}

export const scrollToEnd: Step = ({ page }) =>
  page.evaluate(() =>
    document
      .querySelectorAll('div')
      .forEach((element) => (element.scrollTop = element.scrollHeight)),
  );

export function previewMenu(text: string): Step {
  return runSteps(
    ({ page, texts }) => page.getByLabel(texts.operator.import.paste).fill(text),
    tapButton((texts) => texts.operator.import.showPreview),
  );
}

export const uploadPhoto: Step = async (context) => {
  const buffer = await composePicture({
    illustrations: ['1f370', '2615'],
    hue: 20,
    layoutIndex: 0,
  });
  const fileChooser = context.page.waitForEvent('filechooser');
  await tapButton((texts) => texts.operator.photos.add)(context);
  await (await fileChooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
};

export const hideVenue: Step = async ({ server: { database, dependencies } }) => {
  const venueId = getDemoVenueId(PUBLISHED_VENUE);
  await database
    .updateTable('venues')
    .set({ status: 'hidden' })
    .where('id', '=', venueId)
    .execute();
  await database
    .insertInto('reports')
    .values({
      venueId,
      targetType: 'venue',
      targetId: venueId,
      reason: 'incorrect',
      status: 'hidden',
      hiddenReason: 'Die Adresse stimmt nicht.',
      createdAt: dependencies.clock.now(),
    })
    .execute();
};

export const hideWeeklySpecial: Step = async ({ server: { database, dependencies } }) => {
  const targetId = getDemoId('lunch', PUBLISHED_VENUE);
  await database
    .updateTable('recurringSpecials')
    .set({ isHidden: true })
    .where('id', '=', targetId)
    .execute();
  await database
    .insertInto('reports')
    .values({
      venueId: getDemoVenueId(PUBLISHED_VENUE),
      targetType: 'special',
      targetId,
      reason: 'incorrect',
      status: 'hidden',
      hiddenReason: 'Die Preise stimmen nicht.',
      createdAt: dependencies.clock.now(),
    })
    .execute();
};
