import { z } from 'zod';
import { LANGUAGES } from '@/constants/languages';
import { createStoredValue } from './storedValue';

const TUTORIAL_TASK_COUNT = 6;

const tutorialTicksSchema = z
  .array(z.boolean())
  .length(TUTORIAL_TASK_COUNT)
  .catch(() => Array<boolean>(TUTORIAL_TASK_COUNT).fill(false));

/** Each damaged field falls back to its own default. */
const settingsSchema = z.object({
  language: z.enum(['system', ...LANGUAGES]).catch('system'),
  diagnosticsOn: z.boolean().catch(false),
  tutorial2d: tutorialTicksSchema,
  tutorial3d: tutorialTicksSchema,
  isTutorialVisible: z.boolean().catch(false),
  recentCatalogIds: z.array(z.string()).catch([]),
  isPremium: z.boolean().catch(false),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});

export const storedSettings = createStoredValue('settings', settingsSchema, DEFAULT_SETTINGS);
