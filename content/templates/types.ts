import type { LocalizedText } from '@/constants/languages';
import type { Plan } from '@/domain/plan/types';

export type Template = {
  id: string;
  names: LocalizedText;
  /** One sentence for the preview. */
  descriptions: LocalizedText;
  /** `floorCount` and the indoor `area`, in whole m², let the gallery list a template without building it. */
  floorCount: number;
  area: number;
  /** Built through the domain API on first access. */
  readonly planJson: Plan;
};
