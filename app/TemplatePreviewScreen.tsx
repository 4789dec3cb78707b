import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { TemplatePreviewPage } from '@/components/pages/templates/TemplatePreviewPage';
import { getTemplate } from '@/content/templates';
import type { RootStackParamList } from '@/services/navigation';

export function TemplatePreviewScreen({
  route,
}: NativeStackScreenProps<RootStackParamList, 'TemplatePreview'>) {
  return <TemplatePreviewPage template={getTemplate(route.params.templateId)} />;
}
