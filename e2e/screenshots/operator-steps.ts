import type { ReportTargetType } from '@restaurant-finder/domain';

import { getDemoId, getDemoVenueId } from '../../dev/demo-data/demo-id';
import { composePicture } from '../../dev/demo-data/pictures/compose-picture';
import { addNetworkStates, type Scenario, type ScenarioContext } from './scenario';

type Texts = ScenarioContext['texts'];
type Step = (context: ScenarioContext) => Promise<unknown>;

export const PUBLISHED_VENUE = 'Zur Alten Kelter';
export const DRAFT_VENUE = 'Milchschaum';

/** `page` is a route below the venue's overview, which the empty string names. */
export function definePage(page: string, venueName = PUBLISHED_VENUE, entryId?: string): Scenario {
  const path = `/operator/venue/${getDemoVenueId(venueName)}/${page}${entryId ? `?entryId=${entryId}` : ''}`;
  return { screen: `operator-${page || 'venue'}`, path, account: 'operator' };
}

/** Returns the loading, error, offline and signed-out states of `scenario`. */
export function listAccessStates(scenario: Scenario): Scenario[] {
  const [, ...networkStates] = addNetworkStates(scenario);
  return [...networkStates, { ...scenario, state: 'signed-out', account: undefined }];
}

export function addAccessStates(scenario: Scenario): Scenario[] {
  return [scenario, ...listAccessStates(scenario)];
}

export function tapButton(selectName: (texts: Texts) => string | RegExp): Step {
  return ({ page, texts }) =>
    page
      .getByRole('button', { name: selectName(texts) })
      .first()
      .tap();
}

export const tapSave = tapButton((texts) => texts.common.save);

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

async function insertHiddenReport(
  { database, dependencies }: ScenarioContext['server'],
  targetType: ReportTargetType,
  targetId: string,
): Promise<void> {
  await database
    .insertInto('reports')
    .values({
      venueId: getDemoVenueId(PUBLISHED_VENUE),
      targetType,
      targetId,
      reason: 'incorrect',
      status: 'hidden',
      hiddenReason: 'Die Angaben treffen nicht zu.',
      createdAt: dependencies.clock.now(),
    })
    .execute();
}

export const hideVenue: Step = async ({ server }) => {
  const id = getDemoVenueId(PUBLISHED_VENUE);
  await server.database
    .updateTable('venues')
    .set({ status: 'hidden' })
    .where('id', '=', id)
    .execute();
  await insertHiddenReport(server, 'venue', id);
};

export const hideWeeklySpecial: Step = async ({ server }) => {
  const id = getDemoId('lunch', PUBLISHED_VENUE);
  await server.database
    .updateTable('recurringSpecials')
    .set({ isHidden: true })
    .where('id', '=', id)
    .execute();
  await insertHiddenReport(server, 'special', id);
};
