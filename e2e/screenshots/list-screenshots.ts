import { readdir } from 'node:fs/promises';

import { type Scenario, type VariantName, VARIANTS } from './scenario';

const SCENARIO_DIRECTORY = new URL('../scenarios/', import.meta.url);
const ALL_VARIANTS = Object.keys(VARIANTS) as VariantName[];

export interface Screenshot {
  /** `<screen>.<state>.<variant>` */
  name: string;
  scenario: Scenario;
  variant: VariantName;
}

export async function listScreenshots(): Promise<Screenshot[]> {
  const fileNames = await readdir(SCENARIO_DIRECTORY);
  const modules: { scenarios?: Scenario[] }[] = await Promise.all(
    fileNames.map((fileName) => import(new URL(fileName, SCENARIO_DIRECTORY).href)),
  );
  return modules
    .flatMap(({ scenarios = [] }) => scenarios)
    .flatMap((scenario) => {
      const { screen, state = 'content' } = scenario;
      const variants = scenario.variants ?? (state === 'content' ? ALL_VARIANTS : ['light']);
      return variants.map((variant) => ({
        name: `${screen}.${state}.${variant}`,
        scenario,
        variant,
      }));
    });
}
