import type { Audit } from '@/domain/schemas/audit';

export interface AuditDialogProps {
  audit: Audit;
  onClose: () => void;
}
