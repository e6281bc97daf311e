import { limits } from '@work-photos/shared/limits';
import { useAutosave } from '../../hooks/useAutosave';
import { useToast } from '../../hooks/useToast';
import { useWorkspace } from '../../hooks/useWorkspace';
import type { PhotoView } from '../../sync/views';
import { TextField } from '../ui/TextField';

export const CaptionEditor = ({ photo }: { photo: PhotoView }) => {
  const { photos } = useWorkspace();
  const { attempt } = useToast();
  const { input, overflow } = useAutosave({
    stored: { text: photo.caption },
    maxLength: limits.captionLength,
    save: (text) => attempt(photos.setCaption(photo.sessionId, photo.id, text)),
  });
  return (
    <TextField
      wraps
      label="Caption"
      icon="edit-2"
      placeholder="Add a caption"
      error={overflow}
      style={{ maxHeight: 114 }}
      {...input}
    />
  );
};
