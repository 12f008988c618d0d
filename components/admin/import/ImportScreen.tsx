import { router } from 'expo-router';
import {
  Banner,
  Card,
  EmptyState,
  errorMessage,
  FormScreen,
  FormText,
  IconRow,
  Loading,
  Screen,
  useSchemaForm,
} from '@/components/ui';
import { templateInput } from '@/domain/schemas/template';
import { useChecklistImport } from '@/hooks/admin/useChecklistImport';
import { ColumnChoices } from './ColumnChoices';
import { ImportPreview } from './ImportPreview';
import { ImportRefusal } from './ImportRefusal';

const nameForm = templateInput.pick({ name: true });

export function ImportScreen() {
  const form = useSchemaForm(nameForm, { name: '' });
  const checklist = useChecklistImport();
  const { file, preview, failure } = checklist;

  async function pickFile() {
    const picked = await checklist.pickFile();
    if (picked && !form.getFieldState('name').isDirty)
      form.setValue('name', picked.name.replace(/\.\w+$/, ''));
  }

  if (!file) {
    return (
      <Screen>
        {failure && <Banner tone="danger" message={errorMessage(failure)} />}
        <EmptyState
          icon="cloud-upload-outline"
          title="Import a checklist"
          message="Choose a CSV or XLSX file with a Question column. It may also have Section, Type, Risk, Weight, Mandatory and Evidence required. You see a preview before anything is saved."
          action={{ label: 'Choose file', onPress: pickFile }}
        />
      </Screen>
    );
  }

  return (
    <FormScreen
      form={form}
      submitLabel="Import checklist"
      disabled={!preview}
      hasOtherChanges={Object.keys(checklist.columns).length > 0}
      onSubmit={async ({ name }) => {
        await checklist.save(name);
        router.dismissTo('/admin/checklists');
      }}
    >
      <Card flush>
        <IconRow
          icon="document-text-outline"
          title={file.name}
          detail="Choose another file"
          onPress={pickFile}
        />
      </Card>
      <Card>
        <FormText control={form.control} name="name" label="Checklist name" />
      </Card>
      {failure && <ImportRefusal failure={failure} onRetry={checklist.readAgain} />}
      {preview && <ImportPreview preview={preview} />}
      {!preview && !failure && <Loading label="Reading the file…" />}
      <ColumnChoices checklist={checklist} />
    </FormScreen>
  );
}
