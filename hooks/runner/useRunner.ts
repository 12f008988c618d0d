import { useCallback, useDeferredValue } from 'react';
import { shallowEqual } from 'react-redux';
import { sectionLockOf, sectionOwnerOf, submissionOf } from '@/domain/access';
import { nextStepOf } from '@/domain/status';
import { useAppSelector, useAppStore } from '@/hooks/useStore';

// Each selector here takes only what one part of the runner shows, so that a tap redraws little.

export const useRunnerFrame = (auditId: string) =>
  useAppSelector(({ openAudits: { [auditId]: view } }) => {
    if (!view?.template) return undefined;
    return { template: view.template, unitId: view.audit.unitId, unitName: view.unit?.name ?? '' };
  }, shallowEqual);

/** The audit as it stands when called, for handlers, which need it without following it. */
export function useAuditSnapshot(auditId: string) {
  const store = useAppStore();
  return useCallback(() => store.getState().openAudits[auditId] ?? undefined, [store, auditId]);
}

export const useSectionStanding = (auditId: string, sectionId: string, userId: string) =>
  useAppSelector(({ openAudits: { [auditId]: view } }) => {
    if (!view) return undefined;
    const { audit } = view;
    const submission = submissionOf(audit, sectionId);
    return {
      lock: submission ? ('section_submitted' as const) : sectionLockOf(audit, sectionId, userId),
      ownerId: sectionOwnerOf(audit, sectionId)?.userId ?? null,
      submittedBy: submission?.submittedBy ?? null,
      isQueued: view.queuedSectionIds.includes(sectionId),
      refusal: view.refusals[sectionId],
      awaitsAuditSubmission: audit.workflowStep === 0 && nextStepOf(audit) !== undefined,
    };
  }, shallowEqual);
export type SectionStanding = NonNullable<ReturnType<typeof useSectionStanding>>;

/** The audit for what is worked out from every answer, and may therefore follow the tapped row by a frame. */
export const useDeferredAudit = (auditId: string) =>
  useDeferredValue(useAppSelector((state) => state.openAudits[auditId]));
