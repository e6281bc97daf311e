import { createContext, use } from 'react';
import type { Workspace } from '../sync/contract';

export const WorkspaceContext = createContext<Workspace | null>(null);

export const useWorkspace = () => {
  const workspace = use(WorkspaceContext);
  if (!workspace) throw new Error('This screen needs a signed-in user');
  return workspace;
};
