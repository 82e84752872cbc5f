import { getDemoVenueId } from '../../dev/demo-data/demo-id';
import { runSteps, tapButton } from '../screenshots/operator-steps';
import { addNetworkStates, type Scenario, type ScenarioContext } from '../screenshots/scenario';

function openReports({ page, texts }: ScenarioContext): Promise<void> {
  return page.getByRole('tab', { name: texts.moderation.tabs.reports }).tap();
}

async function openHideSheet(context: ScenarioContext): Promise<void> {
  await openReports(context);
  await context.page.getByRole('button', { name: context.texts.moderation.hide }).first().tap();
}

async function hideContent(context: ScenarioContext): Promise<void> {
  const { page, texts } = context;
  await openHideSheet(context);
  await page.getByRole('radio', { name: texts.moderation.suggestions.incorrect.label }).tap();
  await page.getByRole('button', { name: texts.moderation.hideSubmit }).tap();
  await page.getByRole('radio', { name: texts.moderation.reportStatuses.hidden }).tap();
}

const openTargetSheet = tapButton((texts) => texts.moderation.report.wholeVenue);
const panel: Scenario = { screen: 'moderation', path: '/moderation', account: 'moderator' };
const reports: Scenario = { ...panel, screen: 'moderation-reports', interact: openReports };
const feedback: Scenario = {
  ...panel,
  screen: 'moderation-feedback',
  interact: ({ page, texts }) =>
    page.getByRole('tab', { name: texts.moderation.tabs.feedback }).tap(),
};
const report: Scenario = {
  screen: 'report',
  path: `/venues/${getDemoVenueId('Zur Alten Kelter')}/report`,
};

export const scenarios: Scenario[] = [
  ...addNetworkStates(panel),
  {
    ...panel,
    state: 'empty',
    prepare: ({ server }) => server.database.deleteFrom('operatorRequests').execute(),
  },
  { ...panel, state: 'forbidden', account: 'guest' },
  { ...panel, state: 'signed-out', account: undefined },
  { ...panel, state: 'reason', interact: tapButton((texts) => texts.moderation.reject) },

  ...addNetworkStates(reports),
  {
    ...reports,
    state: 'empty',
    prepare: ({ server }) => server.database.deleteFrom('reports').execute(),
  },
  { ...reports, state: 'reason', interact: openHideSheet },
  { ...reports, state: 'hidden', interact: hideContent },

  ...addNetworkStates(feedback),
  {
    ...feedback,
    state: 'empty',
    prepare: ({ server }) => server.database.deleteFrom('feedback').execute(),
  },

  ...addNetworkStates(report),
  { ...report, state: 'target', interact: openTargetSheet },
  {
    ...report,
    state: 'photo',
    interact: runSteps(openTargetSheet, ({ page }) =>
      page.getByRole('radio', { name: 'Foto 2' }).tap(),
    ),
  },
  { ...report, state: 'invalid', interact: tapButton((texts) => texts.moderation.report.submit) },
];
