import { session } from '@/services/session';

export const useWorkspace = () => session.workspace;
export const useWork = () => session.workspace.work;
