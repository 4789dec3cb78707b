import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { ExportPage } from '@/components/pages/export/ExportPage';
import type { RootStackParamList } from '@/services/navigation';

export function ExportScreen({ route }: NativeStackScreenProps<RootStackParamList, 'Export'>) {
  return <ExportPage initialSource={route.params.source} />;
}
