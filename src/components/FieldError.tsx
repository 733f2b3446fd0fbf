import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export const FieldError = ({ message }: { message: string }) => {
  useAnnouncement(message);

  return (
    <Text role="alert" variant="caption" color="loss">
      {message}
    </Text>
  );
};
