import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { z } from 'zod';
import {
  Banner,
  Button,
  Card,
  ConfirmDialog,
  FormDate,
  FormFailure,
  FormSelect,
  FormText,
  optionsOf,
  Screen,
  submitterOf,
  Text,
  useSchemaForm,
} from '@/components/ui';
import { shiftDate } from '@/domain/dates';
import type { Audit } from '@/domain/schemas/audit';
import { issueFields } from '@/domain/schemas/issue';
import type { Person } from '@/domain/schemas/organisation';
import type { Question } from '@/domain/schemas/template';
import { riskLabels } from '@/domain/wording';
import { useKeptDraft } from '@/hooks/issues/useKeptDraft';
import { useToday } from '@/hooks/useSession';
import { useWork } from '@/hooks/useWork';
import type { Draft } from '@/services/work/drafts';
import { DraftAttachments } from './DraftAttachments';
import { ownerOptions } from './OwnerDialog';

const DAYS_TO_COMPLY = 14;
const SUGGESTED_TITLE_LENGTH = 200;

const NO_OWNER = { value: '', label: 'Leave to a lead' };

const formFields = issueFields.extend({ ownerId: z.string().transform((ownerId) => ownerId || null) });

export interface IssueSubject {
  audit: Audit;
  question: Question | undefined;
}

interface Props extends IssueSubject {
  draftKey: string;
  draft: Draft;
  owners: Person[];
}

const titleFrom = (text: string) =>
  text.length > SUGGESTED_TITLE_LENGTH ? `${text.slice(0, SUGGESTED_TITLE_LENGTH)}…` : text;

export function IssueForm({ audit, question, draftKey, draft, owners }: Props) {
  const work = useWork();
  const [id] = useState(work.newId);
  const [isDiscarding, setDiscarding] = useState(false);
  const [isFinished, setFinished] = useState(false);
  const form = useSchemaForm(formFields, {
    title: titleFrom(question?.text ?? ''),
    description: '',
    riskGrade: question?.riskGrade ?? 'medium',
    ownerId: owners.length === 1 ? owners[0]?.id : NO_OWNER.value,
    dueDate: shiftDate(useToday(), DAYS_TO_COMPLY),
    ...draft.fields,
  });
  const { control } = form;
  const { errors, isDirty } = useFormState({ control });
  const isKept = useKeptDraft(form, draftKey);
  const place = { auditId: audit.id, unitId: audit.unitId };

  // In an effect, so that however many taps saved the issue, the screen is left once.
  useEffect(() => {
    if (!isFinished) return;
    if (router.canGoBack()) router.back();
    else router.replace('/issues');
  }, [isFinished]);

  const save = submitterOf(form, async (fields) => {
    await work.raiseIssue({ ...fields, ...place, id, questionId: question?.id });
    setFinished(true);
  });
  async function discard() {
    await work.discardDraft(draftKey);
    setFinished(true);
  }

  return (
    <Screen
      footer={
        <>
          <FormFailure errors={errors} />
          <Button label="Save issue" disabled={isFinished} onPress={save} />
        </>
      }
    >
      {question && (
        <Card>
          <Text variant="tag" color="muted">
            Question
          </Text>
          <Text variant="small">{question.text}</Text>
        </Card>
      )}
      <FormText control={control} name="title" label="Title" multiline />
      <FormText control={control} name="description" label="Description" multiline />
      <FormSelect control={control} name="riskGrade" label="Risk grade" options={optionsOf(riskLabels)} />
      {owners.length > 0 ? (
        <FormSelect
          control={control}
          name="ownerId"
          label="Owner"
          options={[NO_OWNER, ...ownerOptions(owners)]}
        />
      ) : (
        <Banner message="This unit has no auditee yet. A lead will set the owner." />
      )}
      <FormDate control={control} name="dueDate" label="Due date" />
      <DraftAttachments target={{ ...place, draftKey }} draft={draft} isKept={isKept || isFinished} />
      {(isDirty || draft.fields !== null || draft.evidence.length > 0) && (
        <Button variant="quiet" label="Discard draft" onPress={() => setDiscarding(true)} />
      )}
      {isDiscarding && (
        <ConfirmDialog
          danger
          title="Discard this draft?"
          message="Its text and evidence will be deleted."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          onConfirm={discard}
          onClose={() => setDiscarding(false)}
        />
      )}
    </Screen>
  );
}
