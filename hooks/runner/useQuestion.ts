import { useCallback } from 'react';
import { shallowEqual } from 'react-redux';
import { canClear, deletionLockOf } from '@/domain/access';
import { Problem } from '@/domain/problems';
import type { Question } from '@/domain/schemas/template';
import { useAppSelector, useAppStore } from '@/hooks/useStore';
import { useWork } from '@/hooks/useWork';
import type { AnswerChange } from '@/services/work/answering';
import { failureOf } from '@/store/failure';
import { saveEnded, saveFailureKey } from '@/store/saveFailures';

/** All that one question's row shows. It changes only when something about that question does. */
export function useQuestion(auditId: string, { id: questionId, sectionId }: Question, userId: string) {
  const row = useAppSelector(({ openAudits: { [auditId]: view }, saveFailures }) => {
    const answer = view?.answers[questionId];
    return {
      answer,
      isClearable: view ? canClear(view.audit, answer, userId) : false,
      refusal: view?.refusals[questionId],
      failure: saveFailures[saveFailureKey(auditId, questionId)],
    };
  }, shallowEqual);
  const evidence = useAppSelector(
    (state) => state.openAudits[auditId]?.evidence.filter((item) => item.questionId === questionId) ?? [],
    shallowEqual,
  );
  const deletable = useAppSelector(
    ({ openAudits: { [auditId]: view } }) =>
      evidence.filter((item) => view && !deletionLockOf(view.audit, item, sectionId, userId)),
    shallowEqual,
  );
  const issues = useAppSelector(
    (state) => state.openAudits[auditId]?.issues.filter((issue) => issue.questionId === questionId) ?? [],
    shallowEqual,
  );
  return { ...row, evidence, deletable, issues };
}

/** Saves a change to an answer. It never rejects: a failure is shown at the question. */
export function useSaveAnswer(auditId: string, questionId: string) {
  const work = useWork();
  const store = useAppStore();
  const key = saveFailureKey(auditId, questionId);
  return useCallback(
    async (latest: AnswerChange): Promise<void> => {
      const earlier = store.getState().saveFailures[key];
      const change = earlier?.canRetry ? { ...earlier.change, ...latest } : latest;
      try {
        await work.saveAnswer(auditId, questionId, change);
        // A change that failed while this one was waiting its turn is not in it, and stays on show.
        const failure = store.getState().saveFailures[key];
        const isMadeGood =
          failure === earlier || Object.keys(failure?.change ?? {}).every((field) => field in change);
        if (failure && isMadeGood) store.dispatch(saveEnded({ key }));
      } catch (error) {
        const failure = { message: failureOf(error).message, change, canRetry: !(error instanceof Problem) };
        store.dispatch(saveEnded({ key, failure }));
      }
    },
    [work, store, key, auditId, questionId],
  );
}

/** Questions of an audit whose last change is on screen but not on disk. */
export const useUnsavedQuestionIds = (auditId: string): string[] =>
  useAppSelector(({ saveFailures }) => {
    const prefix = saveFailureKey(auditId, '');
    return Object.keys(saveFailures)
      .filter((key) => key.startsWith(prefix) && saveFailures[key]?.canRetry)
      .map((key) => key.slice(prefix.length));
  }, shallowEqual);
