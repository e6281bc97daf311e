import { useLive } from '../../hooks/useLive';
import { useOnline } from '../../hooks/useOnline';
import { useWorkspace } from '../../hooks/useWorkspace';
import { StatusLine } from '../ui/StatusLine';

export const SyncSummary = () => {
  const { uploading } = useLive(useWorkspace().unsent);
  if (!useOnline())
    return <StatusLine icon="cloud-off" tone="warning" text="Offline" />;
  return uploading ? <StatusLine icon="upload-cloud" text="Uploading" /> : null;
};
