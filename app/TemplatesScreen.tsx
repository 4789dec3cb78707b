import { TemplatesPage } from '@/components/pages/templates/TemplatesPage';

export function TemplatesScreen() {
  return <TemplatesPage />;
}
