import { router, Stack } from 'expo-router';
import { useMemo } from 'react';
import { QueryState } from '@/components/ui';
import { useLocationWatch } from '@/hooks/location/useLocationWatch';
import { useAuditSnapshot, useRunnerFrame } from '@/hooks/runner/useRunner';
import { useOpenAudit } from '@/hooks/useAudit';
import { useSignedIn } from '@/hooks/useSession';
import { questionAt, type Destination } from './position';
import { SectionRunner } from './SectionRunner';

// The place is kept in the route, so that a reload, or coming back from a form, finds it again.
const moveTo = ({ sectionId, questionId }: Destination) =>
  router.setParams({ sectionId, questionId, refusedAt: undefined });

export function RunnerScreen({
  auditId,
  sectionId,
  questionId,
  refusedAt,
}: Destination & { auditId: string }) {
  const userId = useSignedIn().user.id;
  const loading = useOpenAudit(auditId);
  const frame = useRunnerFrame(auditId);
  const snapshot = useAuditSnapshot(auditId);
  useLocationWatch();

  const template = frame?.template;
  const openAt = useMemo(
    () => template && questionAt(snapshot(), { sectionId, questionId }, userId),
    [template, snapshot, sectionId, questionId, userId],
  );
  const section = template?.sections.find(({ id }) => id === openAt?.sectionId) ?? template?.sections[0];

  return (
    <>
      <Stack.Screen options={{ title: frame?.unitName ?? 'Checklist' }} />
      <QueryState query={{ ...loading, data: frame && section && { ...frame, section } }}>
        {(ready) => (
          <SectionRunner
            key={`${ready.section.id} ${openAt?.id} ${refusedAt}`}
            auditId={auditId}
            unitId={ready.unitId}
            userId={userId}
            sections={ready.template.sections}
            section={ready.section}
            openAtId={openAt?.id}
            wasRefused={refusedAt !== undefined}
            onMove={moveTo}
          />
        )}
      </QueryState>
    </>
  );
}
