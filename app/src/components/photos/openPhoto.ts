import { router } from 'expo-router';
import type { PhotoView } from '../../sync/views';

export const openPhoto = ({ sessionId, id }: PhotoView) =>
  router.navigate(`/session/${sessionId}/photo/${id}`);
