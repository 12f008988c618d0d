import { useState, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { View } from 'react-native';
import {
  Button,
  Card,
  FormFailure,
  FormText,
  QueryState,
  Screen,
  submitterOf,
  useSchemaForm,
} from '@/components/ui';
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
  /** What stands above the form. */
  children: ReactNode;
}

/** A screen that ends in the response form, with its buttons always in view. */
export function ResponseForm(props: Props) {
  const draftKey = responseDraftKey(props.issue.id);
  const query = useDraft(draftKey, props.issue.unitId);
  return (
    <QueryState query={query}>
      {(draft) => <DraftedResponse {...props} draftKey={draftKey} draft={draft} />}
    </QueryState>
  );
}

function DraftedResponse({
  issue,
  kinds,
  children,
  draftKey,
  draft,
}: Props & { draftKey: string; draft: Draft }) {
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
        form.setError('text', { message: 'Write a response, or add evidence.' });
        // Focus scrolls to the field, which a long timeline pushes out of view.
        return form.setFocus('text');
      }
      await work.respondToIssue({ id, issueId: issue.id, kind, text });
      form.reset({ text: '' });
    });

  const buttonFor = (kind: ResponseKind, isMain = false) => (
    <Button
      key={kind}
      variant={isMain ? 'primary' : 'secondary'}
      label={responseWords[kind].action}
      className="grow"
      onPress={respond(kind)}
    />
  );
  // Reopening stays out of the footer, where the second half of a double tap on Close would land on it.
  const footerKinds = kinds.filter((kind) => kind !== 'reopened');

  return (
    <Screen
      footer={
        <>
          <FormFailure errors={errors} />
          <View className="flex-row flex-wrap gap-2">
            {footerKinds.map((kind) => buttonFor(kind, kind === footerKinds.at(-1)))}
          </View>
        </>
      }
    >
      {children}
      <Card className="gap-3">
        <FormText control={form.control} name="text" label="Your response" multiline />
        <DraftAttachments
          target={{ auditId: issue.auditId, unitId: issue.unitId, draftKey }}
          draft={draft}
          isKept={isKept}
        />
        {kinds.includes('reopened') && buttonFor('reopened')}
      </Card>
    </Screen>
  );
}
