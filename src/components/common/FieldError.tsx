import type { ReactNode } from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';

interface FieldErrorProps {
  message?: string;
}

export function FieldError({ message }: FieldErrorProps): ReactNode {
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <Row gap="xs">
      <Icon name="alert-circle" size={16} color="dangerText" />
      <AppText role="alert" variant="small" color="dangerText">
        {message}
      </AppText>
    </Row>
  );
}
