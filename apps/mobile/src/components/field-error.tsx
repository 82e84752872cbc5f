import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';

import { Icon } from './icon';
import { Row } from './stack';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  useAnnouncement(message);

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
