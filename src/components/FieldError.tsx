import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Text } from './Text';

export const FieldError = ({ message }: { message: string }) => {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <Text role="alert" variant="caption" color="loss">
      {message}
    </Text>
  );
};
