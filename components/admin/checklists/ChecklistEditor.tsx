import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import {
  Banner,
  Button,
  Card,
  EmptyState,
  FormScreen,
  FormText,
  IconRow,
  QueryState,
  SearchBox,
  SectionHeading,
  useSchemaForm,
} from '@/components/ui';
import { defaultWorkflow, templateInput, type Template } from '@/domain/schemas/template';
import { useSaveChecklist } from '@/hooks/admin/mutations';
import { useChecklist } from '@/hooks/admin/queries';
import { rowsOf, type Sections, type Spot } from './outline';
import { OutlineRow } from './OutlineRow';
import { QuestionDialog } from './QuestionDialog';
import { SectionDialog } from './SectionDialog';
import { describeWorkflow } from './wording';
import { WorkflowDialog } from './WorkflowDialog';

type Editing = { kind: 'workflow' } | { kind: 'section'; index: number } | { kind: 'question'; spot: Spot };

const nameForm = templateInput.pick({ name: true });

export function ChecklistEditor({ template }: { template?: Template }) {
  const save = useSaveChecklist(template?.id);
  const form = useSchemaForm(nameForm, { name: template?.name ?? '' });
  // The outline stays out of the form, which would copy and compare all of it at each keystroke.
  const [published] = useState({
    sections: (template?.sections ?? []) as Sections,
    workflowSteps: template?.workflowSteps ?? defaultWorkflow,
  });
  const [draft, setDraft] = useState(published);
  const [openSection, setOpenSection] = useState<number>();
  const [search, setSearch] = useState('');
  const [editing, setEditing] = useState<Editing>();
  const { sections, workflowSteps } = draft;
  const rows = useMemo(() => rowsOf(sections, openSection, search), [sections, openSection, search]);

  const close = () => setEditing(undefined);
  function changeSections(changed: Sections, toOpen?: number) {
    setDraft({ ...draft, sections: changed });
    setOpenSection(toOpen);
  }

  async function publish({ name }: { name: string }) {
    const checked = templateInput.safeParse({ name, ...draft });
    if (!checked.success) {
      const [fault] = checked.error.issues;
      const section = sections[Number(fault?.path[1])];
      throw new Error(section ? `${section.title}: ${fault?.message}` : fault?.message);
    }
    await save(checked.data);
    router.dismissTo('/admin/checklists');
  }

  return (
    <FormScreen
      form={form}
      scroll={false}
      submitLabel={template ? `Publish version ${template.version + 1}` : 'Publish checklist'}
      hasOtherChanges={draft !== published}
      onSubmit={publish}
    >
      <FlashList
        data={rows}
        getItemType={(row) => row.kind}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <View className="gap-3 px-4 pb-1.5 pt-4">
            {template && <Banner message="Audits that are already scheduled keep the version they have." />}
            <Card>
              <FormText control={form.control} name="name" label="Name" />
            </Card>
            <Card flush>
              <IconRow
                icon="git-commit-outline"
                title="Workflow steps"
                detail={describeWorkflow(workflowSteps)}
                onPress={() => setEditing({ kind: 'workflow' })}
              />
            </Card>
            <SectionHeading
              title="Sections"
              right={
                <Button
                  variant="quiet"
                  icon="add"
                  label="Add section"
                  onPress={() => setEditing({ kind: 'section', index: sections.length })}
                />
              }
            />
            {sections.length > 0 && (
              <SearchBox label="Search questions" value={search} onChangeText={setSearch} />
            )}
          </View>
        }
        renderItem={({ item }) => (
          <View className="px-4 py-1.5">
            <OutlineRow
              row={item}
              onToggleSection={(section) => setOpenSection(section === openSection ? undefined : section)}
              onEditSection={(index) => setEditing({ kind: 'section', index })}
              onEditQuestion={(spot) => setEditing({ kind: 'question', spot })}
            />
          </View>
        )}
        ListEmptyComponent={
          sections.length === 0 ? (
            <EmptyState
              icon="list-outline"
              title="No sections yet"
              message="Add a section, and then its questions."
            />
          ) : (
            <EmptyState icon="search-outline" title="No matches" message="Try other words." />
          )
        }
        ListFooterComponent={<View className="h-3" />}
      />
      {editing?.kind === 'workflow' && (
        <WorkflowDialog
          steps={workflowSteps}
          onChange={(steps) => setDraft({ ...draft, workflowSteps: steps })}
          onClose={close}
        />
      )}
      {editing?.kind === 'section' && (
        <SectionDialog sections={sections} index={editing.index} onChange={changeSections} onClose={close} />
      )}
      {editing?.kind === 'question' && (
        <QuestionDialog sections={sections} spot={editing.spot} onChange={changeSections} onClose={close} />
      )}
    </FormScreen>
  );
}

export function SavedChecklistEditor({ id }: { id: string }) {
  return (
    <QueryState query={useChecklist(id)}>{(template) => <ChecklistEditor template={template} />}</QueryState>
  );
}
