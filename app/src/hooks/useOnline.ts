import { useLive } from './useLive';
import { useWorkspace } from './useWorkspace';

export const useOnline = () => useLive(useWorkspace().status).online;
