import { useSynced } from '@/hooks/useSaver';
import { auditApi } from '@/store/auditApi';

export const useRequestReschedule = () => useSynced(auditApi.useRequestRescheduleMutation()[0]);
export const useDecideReschedule = () => useSynced(auditApi.useDecideRescheduleMutation()[0]);
export const useReassign = () => useSynced(auditApi.useReassignMutation()[0]);
export const useCallOff = () => useSynced(auditApi.useCallOffMutation()[0]);
