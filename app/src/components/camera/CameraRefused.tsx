import { canOpenAppSettings, openAppSettings } from '../../device/appSettings';
import type { CameraAccess } from '../../device/cameraPermission';
import { useToast } from '../../hooks/useToast';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

interface CameraRefusedProps {
  access: Exclude<CameraAccess, 'granted'>;
  onAskAgain: () => void;
}

export const CameraRefused = ({ access, onAskAgain }: CameraRefusedProps) => {
  const { attempt } = useToast();
  if (access === 'insecure')
    return (
      <EmptyState
        icon="lock"
        title="The camera needs HTTPS"
        detail="A browser offers its camera only to a secure page. Open this server over HTTPS, or use the phone app."
      />
    );
  return (
    <EmptyState
      icon="camera-off"
      title="Camera access is off"
      detail={`Allow the camera in ${canOpenAppSettings ? 'Settings' : "your browser's settings for this site"} to take job photos. They never go to your camera roll.`}
    >
      {canOpenAppSettings ? (
        <Button
          label="Open settings"
          onPress={() => attempt(openAppSettings())}
        />
      ) : (
        <Button label="Try again" onPress={onAskAgain} />
      )}
    </EmptyState>
  );
};
