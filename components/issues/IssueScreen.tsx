import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { Button, Card, QueryState, riskTone, Screen, SectionHeading, Text, ValueRow } from '@/components/ui';
import { manages } from '@/domain/access';
import { offeredResponses } from '@/domain/issues';
import { describeDate } from '@/domain/wording';
import { useIssue } from '@/hooks/useLists';
import { usePersonName, useUnitName } from '@/hooks/useNames';
import { useSignedIn } from '@/hooks/useSession';
import type { IssueView } from '@/services/work/views';
import { IssueChips } from './IssueChips';
import { OwnerDialog } from './OwnerDialog';
import { ResponseForm } from './ResponseForm';
import { Timeline } from './Timeline';

function LeadActions({ issue }: { issue: IssueView }) {
  const [isChoosing, setChoosing] = useState(false);
  return (
    <View className="flex-row flex-wrap justify-between">
      <Button
        variant="quiet"
        icon="clipboard-outline"
        label="Open audit"
        onPress={() => router.push(`/audit/${issue.auditId}`)}
      />
      {issue.status !== 'closed' && !issue.unsent && (
        <Button
          variant="quiet"
          icon="person-outline"
          label={issue.ownerId ? 'Change owner' : 'Set owner'}
          onPress={() => setChoosing(true)}
        />
      )}
      {isChoosing && <OwnerDialog issue={issue} onClose={() => setChoosing(false)} />}
    </View>
  );
}

function IssueDetail({ issue }: { issue: IssueView }) {
  const { user } = useSignedIn();
  const nameOf = usePersonName();
  const unitNameOf = useUnitName();
  const kinds = offeredResponses(issue, user);
  const story = (
    <>
      <Card stripe={riskTone[issue.riskGrade]}>
        <Text role="heading" aria-level={2} variant="heading">
          {issue.title}
        </Text>
        <IssueChips issue={issue} />
        <ValueRow label="Unit" value={unitNameOf(issue.unitId)} />
        <ValueRow label="Owner" value={issue.ownerId ? nameOf(issue.ownerId) : 'No owner yet'} />
        <ValueRow label="Due" value={describeDate(issue.dueDate)} />
        {manages(user.role) && <LeadActions issue={issue} />}
      </Card>
      <SectionHeading title="Timeline" />
      <Timeline issue={issue} />
    </>
  );
  if (kinds.length === 0) return <Screen>{story}</Screen>;
  return (
    <ResponseForm issue={issue} kinds={kinds}>
      {story}
    </ResponseForm>
  );
}

export function IssueScreen({ issueId }: { issueId: string }) {
  const query = useIssue(issueId);
  return <QueryState query={query}>{(issue) => <IssueDetail key={issue.id} issue={issue} />}</QueryState>;
}
