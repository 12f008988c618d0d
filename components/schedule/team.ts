import type { ScheduleInput } from '@/domain/schemas/audit';

export type Team = ScheduleInput['assignments'];

export const withLead = (team: Team, userId: string | undefined): Team =>
  team.map((member) => ({ ...member, isLead: member.userId === userId }));

/** Those who stay keep their sections. The first auditor leads until another is chosen. */
export function withMembers(team: Team, userIds: string[]): Team {
  const members = userIds.map(
    (userId) => team.find((member) => member.userId === userId) ?? { userId, isLead: false, sectionIds: [] },
  );
  return members.some((member) => member.isLead) ? members : withLead(members, userIds[0]);
}

/** With an id that is nobody's, the section is open to everyone. */
export const withOwner = (team: Team, sectionId: string, userId: string): Team =>
  team.map((member) => ({
    ...member,
    sectionIds: [
      ...member.sectionIds.filter((id) => id !== sectionId),
      ...(member.userId === userId ? [sectionId] : []),
    ],
  }));

export const withoutSections = (team: Team): Team => team.map((member) => ({ ...member, sectionIds: [] }));
