import { Card, MultiSelect, QueryState, SectionHeading, Select } from '@/components/ui';
import { canAudit, submissionOf } from '@/domain/access';
import type { Audit } from '@/domain/schemas/audit';
import type { User } from '@/domain/schemas/organisation';
import { roleLabels } from '@/domain/wording';
import { useScheduledChecklist } from '@/hooks/schedule/useSchedule';
import { withLead, withMembers, withOwner, type Team } from './team';

const ANYONE = { value: '', label: 'Anyone on the audit' };

interface Props {
  team: Team;
  onChange: (team: Team) => void;
  error?: string;
  users: User[];
  templateId: string;
  /** The audit as it stands, when one is being edited. */
  audit?: Audit;
}

export function TeamFields({ team, onChange, error, users, templateId, audit }: Props) {
  const checklist = useScheduledChecklist(templateId, audit);
  const userIds = team.map((member) => member.userId);
  const wasOnTeam = (user: User) => audit?.assignments.some((member) => member.userId === user.id);
  const candidates = users
    .filter((user) => (user.active && canAudit(user.role)) || wasOnTeam(user))
    .map((user) => ({
      value: user.id,
      label: user.displayName,
      detail: user.active ? roleLabels[user.role] : 'Deactivated',
    }));
  const members = candidates.filter((candidate) => userIds.includes(candidate.value));
  const isShared = team.length > 1;

  return (
    <>
      <Card className="gap-4">
        <MultiSelect
          label="Auditors"
          error={error}
          options={candidates}
          value={userIds}
          onChange={(ids) => onChange(withMembers(team, ids))}
        />
        {isShared && (
          <Select
            label="Lead auditor"
            options={members}
            value={team.find((member) => member.isLead)?.userId}
            onChange={(userId) => onChange(withLead(team, userId))}
          />
        )}
      </Card>
      {isShared && templateId !== '' && (
        <>
          <SectionHeading title="Who does each section" />
          <Card className="gap-4">
            <QueryState query={checklist}>
              {({ sections }) =>
                sections.map(({ id, title }) => {
                  const isSubmitted = audit !== undefined && submissionOf(audit, id) !== undefined;
                  return (
                    <Select
                      key={id}
                      label={title}
                      hint={isSubmitted ? 'Already submitted.' : undefined}
                      disabled={isSubmitted}
                      options={[ANYONE, ...members]}
                      value={team.find((member) => member.sectionIds.includes(id))?.userId ?? ANYONE.value}
                      onChange={(userId) => onChange(withOwner(team, id, userId))}
                    />
                  );
                })
              }
            </QueryState>
          </Card>
        </>
      )}
    </>
  );
}
