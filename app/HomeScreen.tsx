import { HomePage } from '@/components/pages/home/HomePage';

export function HomeScreen() {
  return <HomePage />;
}
