import type { Template } from './types';

export type { Template };

/** From the smallest home to the largest. */
export const templates: Template[] = [];

/** The three that Home offers. */
export const quickStartTemplates: Template[] = [];

export function getTemplate(templateId: string): Template {
  const template = templates.find(({ id }) => id === templateId);
  if (!template) throw new Error(`No template has templateId "${templateId}"`);
  return template;
}
