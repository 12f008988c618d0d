import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { LocationDeniedBanner } from '@/components/location/LocationDeniedBanner';
import { Banner, FilterChips, optionsOf, Screen, SearchBox } from '@/components/ui';
import { isAnswered, nextUnanswered } from '@/domain/answers';
import type { Section } from '@/domain/schemas/template';
import { useAuditSnapshot, useSectionStanding } from '@/hooks/runner/useRunner';
import { questionAt, type Destination } from './position';
import { ProgressLine } from './ProgressLine';
import { QuestionCard } from './QuestionCard';
import { filterLabels, narrowed, type Narrowing, type NumberedQuestion } from './questionFilters';
import { QuestionList } from './QuestionList';
import { RunnerActions } from './RunnerActions';
import { SectionBar } from './SectionBar';
import { SectionNotice } from './SectionNotice';

interface Props {
  auditId: string;
  unitId: string;
  userId: string;
  sections: readonly Section[];
  section: Section;
  openAtId: string | undefined;
  wasRefused: boolean;
  onMove: (destination: Destination) => void;
}

export function SectionRunner({
  auditId,
  unitId,
  userId,
  sections,
  section,
  openAtId,
  wasRefused,
  onMove,
}: Props) {
  const snapshot = useAuditSnapshot(auditId);
  const standing = useSectionStanding(auditId, section.id, userId);
  const list = useRef<FlashListRef<NumberedQuestion>>(null);
  const [narrowing, setNarrowing] = useState<Narrowing>();
  // A new object for each jump, so that jumping to the same question again scrolls again.
  const [jump, setJump] = useState<{ questionId: string | undefined }>();
  const targetId = jump ? jump.questionId : openAtId;

  // Filtered when the filter is chosen and not on each answer, so that no row slips from under the thumb.
  const rows = useMemo(
    () => narrowed(section.questions, snapshot(), narrowing),
    [section, snapshot, narrowing],
  );
  const targetIndex = rows.findIndex(({ question }) => question.id === targetId);

  const scrolledFor = useRef(jump);
  useEffect(() => {
    if (scrolledFor.current === jump) return;
    scrolledFor.current = jump;
    if (targetIndex >= 0) void list.current?.scrollToIndex({ index: targetIndex, animated: false });
  }, [jump, targetIndex]);

  function jumpToUnanswered() {
    const answers = snapshot()?.answers ?? {};
    const isSkipping = targetIndex >= 0 && !isAnswered(answers[targetId ?? '']);
    const inView = rows[isSkipping ? targetIndex : (list.current?.getFirstVisibleIndex() ?? 0)];
    const from = (inView?.number ?? 1) - (isSkipping ? 0 : 1);
    setNarrowing(undefined);
    setJump({ questionId: nextUnanswered(section.questions, answers, from)?.id });
  }

  if (!standing) return null;
  const readOnly = standing.lock !== null;
  const showsLacks = wasRefused || standing.refusal !== undefined;
  const carryOnAt = readOnly ? questionAt(snapshot(), {}, userId) : undefined;
  const actions = (
    <RunnerActions
      auditId={auditId}
      sectionId={section.id}
      standing={standing}
      onNextUnanswered={jumpToUnanswered}
      onCarryOn={carryOnAt && (() => onMove({ questionId: carryOnAt.id }))}
    />
  );

  return (
    <Screen scroll={false} footer={actions}>
      <View className="border-b border-line bg-card">
        <SectionBar
          auditId={auditId}
          sections={sections}
          section={section}
          onOpen={({ id }) => onMove({ sectionId: id })}
          isSearching={narrowing !== undefined}
          onToggleSearch={() => setNarrowing(narrowing ? undefined : { filter: 'all', search: '' })}
        />
        <ProgressLine auditId={auditId} section={section} />
      </View>
      <SectionNotice standing={standing} />
      {jump && !jump.questionId && (
        <Banner flush tone="success" message="Nothing was left unanswered here." />
      )}
      {narrowing && (
        <View className="px-3 pt-2">
          <SearchBox
            label="Search questions"
            value={narrowing.search}
            onChangeText={(search) => setNarrowing({ ...narrowing, search })}
          />
          <FilterChips
            label="Show"
            options={optionsOf(filterLabels)}
            value={narrowing.filter}
            onChange={(filter) => setNarrowing({ ...narrowing, filter })}
          />
        </View>
      )}
      <QuestionList
        key={narrowing ? JSON.stringify(narrowing) : 'all'}
        ref={list}
        rows={rows}
        firstIndex={narrowing ? 0 : targetIndex}
        header={readOnly ? null : <LocationDeniedBanner withSettings flush />}
        cardOf={(row) => (
          <QuestionCard
            {...row}
            auditId={auditId}
            unitId={unitId}
            userId={userId}
            readOnly={readOnly}
            showsLacks={showsLacks}
            isTarget={!readOnly && row.question.id === targetId}
          />
        )}
      />
    </Screen>
  );
}
