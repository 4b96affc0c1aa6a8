import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { Note } from '../feedback/Note';
import { useAnnouncement } from '../feedback/useAnnouncement';

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  useAnnouncement(message);
  return message === undefined ? null : <Note icon={CircleAlert} color="danger" text={message} />;
}
