import { createTemplate } from './builder/createTemplate';
import { familyHome } from './homes/familyHome';
import { oneBedFlat } from './homes/oneBedFlat';
import { studio } from './homes/studio';
import type { Template } from './types';

export type { Template };

/** From the smallest home to the largest. */
export const templates: Template[] = [studio, oneBedFlat, familyHome].map(createTemplate);

/** The three that Home offers. */
export const quickStartTemplates: Template[] = [studio, oneBedFlat, familyHome].map(({ id }) =>
  getTemplate(id),
);

export function getTemplate(templateId: string): Template {
  const template = templates.find(({ id }) => id === templateId);
  if (!template) throw new Error(`No template has templateId "${templateId}"`);
  return template;
}
