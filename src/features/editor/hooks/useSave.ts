import { useState } from 'react';
import { conflictText } from '@/components/PlanNotices';
import type { Appointment } from '@/domain/appointment';
import { checkDraft, type CheckedDraft } from '@/domain/draft';
import type { Occurrence } from '@/domain/occurrences';
import { PLAN_CONTEXT, plansBetween, type Plan } from '@/domain/plan';
import { editBetween, isEmptyEdit, scopesFor, type Scope } from '@/domain/seriesEdits';
import { useCore, useToast, useWords } from '@/stores/hooks';
import type { DraftForm } from './useDraft';

interface Saving {
  /** Returns false when the form has errors. */
  save(scope?: Scope): boolean;
  /** Set while the user must say which dates of a series to change. */
  scopes?: Scope[];
  cancelScope(): void;
  /** Set once it is stored. `plan` is for the date that the editor was showing. */
  saved?: { plan?: Plan };
}

export function useSave(form: DraftForm, editing: Occurrence | undefined): Saving {
  const { appointments, recentPlaces, settings, statuses, plans, planner, track } = useCore();
  const words = useWords();
  const toast = useToast();
  const [scopes, setScopes] = useState<Scope[]>();
  const [saved, setSaved] = useState<Saving['saved']>();

  function finish(record: Appointment, { occurrence }: Plan): void {
    const around = plansBetween(
      plans.inputs.getState(),
      occurrence.start,
      occurrence.start + PLAN_CONTEXT,
    );
    const own = around.find(
      ({ occurrence: it }) => it.appointment.id === record.id && it.start === occurrence.start,
    );
    const clash = around.find((it) =>
      it === own ? it.conflict : own && it.conflict === own.occurrence,
    );
    if (clash)
      toast({ text: `${words.t('editor.savedWithConflict')} ${conflictText(clash, words)}` });
    setSaved({ plan: own });

    if (editing && own) {
      void track(statuses.carryOver(editing.id, own.occurrence.id));
    }
    const { alreadyOut } = occurrence.choices;
    const wasAnswered = alreadyOut !== (editing?.choices ?? settings.get()).alreadyOut;
    if (wasAnswered) void track(settings.change({ alreadyOut }));
    void track(recentPlaces.remember(occurrence.place));
  }

  async function store(draft: CheckedDraft, preview: Plan, scope: Scope): Promise<void> {
    const record = editing
      ? await appointments.edit(editing, editBetween(editing, draft), scope, form.newId)
      : await appointments.create(draft, form.newId);
    await track(planner.apply());
    if (record) return finish(record, preview);
    toast({ text: words.t('detail.goneText') });
    setSaved({});
  }

  function save(scope?: Scope): boolean {
    const draft = checkDraft(form.draft);
    if (!draft || !form.plan) return false;
    const edit = editing && editBetween(editing, draft);
    const offered: Scope[] = scope
      ? [scope]
      : edit && !isEmptyEdit(edit)
        ? scopesFor(editing, edit)
        : ['all'];
    setScopes(offered.length > 1 ? offered : undefined);
    if (offered.length === 1) void track(store(draft, form.plan, offered[0]));
    return true;
  }

  return { save, scopes, saved, cancelScope: () => setScopes(undefined) };
}
