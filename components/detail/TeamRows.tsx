import { Chip, IconRow, type Tone } from '@/components/ui';
import type { Assignment, Audit } from '@/domain/schemas/audit';
import { usePersonName } from '@/hooks/useNames';
import { Rows } from './Rows';

const responses: Record<Assignment['response'], { label: string; tone: Tone }> = {
  pending: { label: 'Response pending', tone: 'warning' },
  accepted: { label: 'Accepted', tone: 'success' },
  rejected: { label: 'Rejected', tone: 'danger' },
};

export function TeamRows({ audit }: { audit: Audit }) {
  const nameOf = usePersonName();
  return (
    <Rows title="Auditors">
      {audit.assignments.map(({ userId, isLead, response, reason }) => (
        <IconRow
          key={userId}
          icon="person-outline"
          title={nameOf(userId)}
          detail={`${isLead ? 'Lead auditor' : 'Co-auditor'}${reason ? `\n“${reason}”` : ''}`}
          right={<Chip {...responses[response]} />}
        />
      ))}
    </Rows>
  );
}
