import { copyFileSync, readFileSync } from 'node:fs';
import { createFakeDatabase } from '@/test/fakes/fakeDatabase';
import { setUpTemporaryDirectory } from '@/test/temporaryDirectory';
import { parsePlanFile } from '../export/planFile';
import { createPlanRepository } from './planRepository';

const resolvePath = setUpTemporaryDirectory();

/** Both fixtures hold this plan: two furnished floors, with typed names and a locked length. */
const VERSION_1_TEXT = readFileSync('test/fixtures/plan-v1.json', 'utf8');
const VERSION_1_PLAN = JSON.parse(VERSION_1_TEXT).plan;

it('opens a version 1 plan file whole', () => {
  expect(parsePlanFile(VERSION_1_TEXT)).toEqual({ ok: true, plan: VERSION_1_PLAN });
});

it('opens a version 1 database whole', async () => {
  copyFileSync('test/fixtures/database-v1.db', resolvePath('plans.db'));
  const repository = createPlanRepository(createFakeDatabase(resolvePath('plans.db')));
  expect(await repository.loadPlans()).toEqual([VERSION_1_PLAN]);
});
