import { SettingsPage } from '@/components/pages/settings/SettingsPage';

export function SettingsScreen() {
  return <SettingsPage />;
}
