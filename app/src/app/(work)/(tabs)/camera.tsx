import { Redirect } from 'expo-router';
import { cameraRoute } from '../../../components/camera/cameraRoute';
import { useWorkspace } from '../../../hooks/useWorkspace';

export default function CameraTab() {
  return (
    <Redirect href={cameraRoute(useWorkspace().sessions.activeId.get())} />
  );
}
