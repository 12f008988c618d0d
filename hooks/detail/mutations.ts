import { auditApi } from '@/store/auditApi';
import { useSynced } from '../admin/useSaver';

export const useRequestReschedule = () => useSynced(auditApi.useRequestRescheduleMutation()[0]);
export const useDecideReschedule = () => useSynced(auditApi.useDecideRescheduleMutation()[0]);
export const useReassign = () => useSynced(auditApi.useReassignMutation()[0]);
export const useCallOff = () => useSynced(auditApi.useCallOffMutation()[0]);
