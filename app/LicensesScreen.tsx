import { LicensesPage } from '@/components/pages/settings/LicensesPage';

export function LicensesScreen() {
  return <LicensesPage />;
}
