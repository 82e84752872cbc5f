import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Icon } from './icon';
import { Row } from './stack';
import { Text } from './text';

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  // VoiceOver has no live regions, so the message is announced explicitly.
  useEffect(() => {
    if (message !== undefined) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (message === undefined) return null;
  return (
    <Row gap="sm">
      <Icon icon={CircleAlert} size={16} color="danger" />
      <Text role="alert" variant="secondary" color="danger">
        {message}
      </Text>
    </Row>
  );
}
