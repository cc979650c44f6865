import equal from 'fast-deep-equal';
import { useState } from 'react';
import { newAppointment, type Choices, type When } from '@/domain/appointment';
import { draftErrors, type Draft, type DraftErrors } from '@/domain/draft';
import { firstRepeatDay, type Occurrence } from '@/domain/occurrences';
import { planFor, type Plan, type PlanInputs } from '@/domain/plan';
import { movedRepeat } from '@/domain/seriesEdits';
import { useCore, useToast, useWords } from '@/stores/hooks';
import { useLoadedSpan, usePlanInputs } from '@/stores/planHooks';

export interface DraftForm {
  /** Names a new appointment, or the second half of a split series, however often Save is tapped. */
  newId: string;
  draft: Draft;
  /** What saving would give. There is none until a place is chosen. */
  plan?: Plan;
  errors: DraftErrors;
  isDirty: boolean;
  change(changes: Partial<Draft>): void;
  changeWhen(changes: Partial<When>): void;
  choose(changes: Partial<Choices>): void;
  /** An empty title or place is no error until the user tries to save. */
  showAllErrors(): void;
}

function previewPlan(
  inputs: PlanInputs,
  id: string,
  { place, when, repeat, title, choices }: Draft,
): Plan | undefined {
  if (!place) return undefined;
  const day = (repeat && firstRepeatDay(repeat, when.day)) ?? when.day;
  const firstDate = { ...when, day, durationMinutes: Math.max(1, when.durationMinutes) };
  return planFor(
    inputs,
    newAppointment(id, { title, place, when: firstDate, repeat: null }, choices),
    day,
  );
}

export function useDraft(initial: Draft, editing: Occurrence | undefined): DraftForm {
  const { crypto } = useCore().platform;
  const { t } = useWords();
  const toast = useToast();
  const inputs = usePlanInputs();
  const [newId] = useState(() => crypto.randomUUID());
  const [draft, setDraft] = useState(initial);
  const [showsAll, setShowsAll] = useState(false);
  useLoadedSpan(Date.parse(draft.when.day), Date.parse(draft.when.day));

  const id = editing?.appointment.id ?? newId;
  // One date of a series may be moved to a day that its rule does not have.
  const previewOf = (it: Draft): Plan | undefined =>
    previewPlan(inputs, id, editing ? { ...it, repeat: null } : it);
  const plan = previewOf(draft);

  function change(changes: Partial<Draft>): void {
    const next = { ...draft, ...changes };
    const { typedTravel } = next.choices;
    if (
      typedTravel &&
      typedTravel.path === plan?.path &&
      typedTravel.path !== previewOf(next)?.path
    ) {
      next.choices = { ...next.choices, typedTravel: null };
      toast({ text: t('editor.typedCleared') });
    }
    setDraft(next);
  }

  const { title, place, ...others } = draftErrors(draft);
  return {
    newId,
    draft,
    plan,
    errors: { ...others, ...(showsAll ? { title, place } : title === 'titleTooLong' && { title }) },
    isDirty: !equal(draft, initial),
    change,
    changeWhen: (changes) => {
      const when = { ...draft.when, ...changes };
      const isSeries = !!editing?.appointment.event.repeat;
      change({
        when,
        repeat: isSeries ? draft.repeat : movedRepeat(draft.repeat, draft.when.day, when.day),
      });
    },
    choose: (changes) => change({ choices: { ...draft.choices, ...changes } }),
    showAllErrors: () => setShowsAll(true),
  };
}
