import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { Button, Card, FormText, QueryState, submitterOf, useSchemaForm } from '@/components/ui';
import { FormFailure } from '@/components/ui/form/FormFailure';
import { responseInput, type ResponseKind } from '@/domain/schemas/issue';
import { useKeptDraft } from '@/hooks/issues/useKeptDraft';
import { useDraft } from '@/hooks/useLists';
import { useWork } from '@/hooks/useWork';
import { responseDraftKey, type Draft } from '@/services/work/drafts';
import type { IssueView } from '@/services/work/views';
import { DraftAttachments } from './DraftAttachments';
import { responseWords } from './wording';

const responseFields = responseInput.pick({ text: true });

interface Props {
  issue: IssueView;
  kinds: ResponseKind[];
}

export function ResponseForm(props: Props) {
  const draftKey = responseDraftKey(props.issue.id);
  const query = useDraft(draftKey, props.issue.unitId);
  return (
    <QueryState query={query}>
      {(draft) => <DraftedResponse {...props} draftKey={draftKey} draft={draft} />}
    </QueryState>
  );
}

function DraftedResponse({ issue, kinds, draftKey, draft }: Props & { draftKey: string; draft: Draft }) {
  const work = useWork();
  const form = useSchemaForm(responseFields, { text: '', ...draft.fields });
  const { errors } = useFormState({ control: form.control });
  const isKept = useKeptDraft(form, draftKey);
  // Taps repeat one response until the timeline shows it. Only then does the next one begin.
  const [id, setId] = useState(work.newId);
  if (issue.responses.some((response) => response.id === id)) setId(work.newId());

  const respond = (kind: ResponseKind) =>
    submitterOf(form, async (fields) => {
      const text = fields.text.trim();
      if (kind === 'comment' && text === '' && draft.evidence.length === 0) {
        return form.setError('text', { message: 'Write a response, or add evidence.' });
      }
      await work.respondToIssue({ id, issueId: issue.id, kind, text });
      form.reset({ text: '' });
    });

  return (
    <Card className="gap-3">
      <FormText control={form.control} name="text" label="Your response" multiline />
      <DraftAttachments
        target={{ auditId: issue.auditId, unitId: issue.unitId, draftKey }}
        draft={draft}
        isKept={isKept}
      />
      {errors.root && <FormFailure errors={errors} />}
      {kinds.map((kind, index) => (
        <Button
          key={kind}
          variant={index === Math.min(1, kinds.length - 1) ? 'primary' : 'secondary'}
          icon={responseWords[kind].icon}
          label={responseWords[kind].action}
          onPress={respond(kind)}
        />
      ))}
    </Card>
  );
}
