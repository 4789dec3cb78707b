import { useAnnouncement } from '@/components/hooks/useAnnouncement';
import { Text } from './Text';

export function FieldError({ message }: { message?: string | null }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text role="alert" variant="caption" color="error">
      {message}
    </Text>
  );
}
