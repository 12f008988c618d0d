import { router } from 'expo-router';
import { counted } from '@/domain/wording';
import { useChecklists } from '@/hooks/admin/queries';
import { AdminList } from '../AdminList';
import { EntryCard } from '../EntryCard';
import { describeWorkflow } from './wording';

export function ChecklistList() {
  return (
    <AdminList
      plural="checklists"
      icon="list-outline"
      query={useChecklists()}
      textsOf={(checklist) => [checklist.name]}
      cardOf={({ id, name, version, questionCount, sectionCount, workflowSteps }) => (
        <EntryCard
          title={name}
          lines={[
            `${counted(questionCount, 'question')} in ${counted(sectionCount, 'section')}`,
            describeWorkflow(workflowSteps),
          ]}
          chip={`Version ${version}`}
          onPress={() => router.push(`/admin/checklists/${id}`)}
        />
      )}
      whenEmpty="Write one here, or import a spreadsheet from the Admin tab."
      add={{ label: 'Add checklist', onPress: () => router.push('/admin/checklists/new') }}
    />
  );
}
