import { useAction } from './useAction';
import { useWorkspace } from './useWorkspace';

export const usePullToRefresh = () => {
  const { refresh } = useWorkspace();
  const { run, busy } = useAction();
  return { refreshing: busy, onRefresh: () => run(refresh) };
};
