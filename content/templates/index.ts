import { createTemplate } from './builder/createTemplate';
import { cabin } from './homes/cabin';
import { cornerFlat } from './homes/cornerFlat';
import { cottage } from './homes/cottage';
import { duplex } from './homes/duplex';
import { familyHome } from './homes/familyHome';
import { loft } from './homes/loft';
import { oneBedFlat } from './homes/oneBedFlat';
import { patioHouse } from './homes/patioHouse';
import { penthouse } from './homes/penthouse';
import { studio } from './homes/studio';
import { townhouse } from './homes/townhouse';
import { villa } from './homes/villa';
import type { Template } from './types';

export type { Template };

/** From the smallest home to the largest. */
export const templates: Template[] = [
  studio,
  cabin,
  oneBedFlat,
  loft,
  cornerFlat,
  duplex,
  patioHouse,
  familyHome,
  cottage,
  penthouse,
  townhouse,
  villa,
].map(createTemplate);

/** The three that Home offers. */
export const quickStartTemplates: Template[] = [studio, oneBedFlat, familyHome].map(({ id }) =>
  getTemplate(id),
);

export function getTemplate(templateId: string): Template {
  const template = templates.find(({ id }) => id === templateId);
  if (!template) throw new Error(`No template has templateId "${templateId}"`);
  return template;
}
