import { CommonActions, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Swatches } from '@/components/choices/Swatches';
import { TitleBar } from '@/components/Headers';
import { Notice } from '@/components/Notice';
import { ConflictNotice } from '@/components/PlanNotices';
import { Screen } from '@/components/Screen';
import { Sheet } from '@/components/Sheet';
import { draftErrors, type Draft } from '@/domain/draft';
import type { Occurrence } from '@/domain/occurrences';
import type { Plan } from '@/domain/plan';
import { dayOf, instantAt, type Day } from '@/domain/time';
import { QuickAddField } from '@/features/quick-add';
import { HomeRevealNotice } from '@/features/sharing';
import type { StackProps, TabRoutes } from '@/navigation/routes';
import { useToday, useWords } from '@/stores/hooks';
import { SWATCHES } from '@/theme/palette';
import { useDraft } from '../hooks/useDraft';
import { useSave } from '../hooks/useSave';
import { EventCard } from './EventCard';
import { PrepCard } from './PrepCard';
import { SaveBar } from './SaveBar';
import { ScopeSheet } from './ScopeSheet';
import { TravelCard } from './TravelCard';

interface Props {
  initial: Draft;
  editing?: Occurrence;
  navigation: StackProps<'Editor'>['navigation'];
}

function placeOnToday(
  { occurrence, prepStartAt }: Plan,
  today: Day,
  zone: string,
): TabRoutes['Today'] {
  const day = dayOf(occurrence.start, zone);
  return {
    day: day === today ? undefined : day,
    focusAt: Math.max(prepStartAt, instantAt(day, 0, zone)),
  };
}

export function EditorForm({ initial, editing, navigation }: Props): ReactNode {
  const { t, zone } = useWords();
  const today = useToday();
  const form = useDraft(initial, editing);
  const { save, scopes, cancelScope, saved } = useSave(form, editing);
  const scroller = useRef<ScrollView>(null);
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(form.isDirty && !saved, ({ data }) => setLeaving(data.action));

  const showSaved = useEffectEvent((plan?: Plan) => {
    const onToday = {
      screen: 'Today',
      params: plan ? placeOnToday(plan, today, zone) : {},
    } as const;
    if (!editing || !plan) return navigation.popTo('Tabs', onToday);
    const [tabs] = navigation.getState().routes;
    const isOverToday = !tabs.state?.index;
    if (isOverToday) navigation.dispatch({ ...CommonActions.setParams(onToday), source: tabs.key });
    navigation.popTo('Detail', { occurrenceId: plan.occurrence.id });
  });
  useEffect(() => saved && showSaved(saved.plan), [saved]);

  function saveOrShowErrors(): void {
    if (save()) return;
    form.showAllErrors();
    const { prep, travel, bring, ...above } = draftErrors(form.draft);
    if (Object.keys(above).length > 0) scroller.current?.scrollTo({ y: 0 });
    else scroller.current?.scrollToEnd();
  }

  const invite = editing?.appointment.invite;
  return (
    <Screen
      scrollRef={scroller}
      header={
        <TitleBar
          closes
          title={t(editing ? 'editor.edit' : 'editor.new')}
          onBack={navigation.goBack}
        />
      }
      footer={<SaveBar plan={form.plan} onSave={saveOrShowErrors} />}
    >
      {!editing && <QuickAddField draft={form.draft} onFill={form.change} />}
      {invite ? (
        <Notice
          icon="account-lock"
          title={form.draft.title}
          text={t('editor.guest', { name: invite.ownerName })}
        />
      ) : (
        <EventCard form={form} />
      )}
      {editing && <HomeRevealNotice occurrence={editing} place={form.draft.place} />}
      {form.plan && <ConflictNotice plan={form.plan} />}
      <TravelCard form={form} />
      <PrepCard form={form} />
      <Card list>
        <Swatches
          label={t('editor.color')}
          colors={SWATCHES}
          value={form.draft.choices.color}
          onChange={(color) => form.choose({ color })}
        />
      </Card>

      {scopes && (
        <ScopeSheet
          title={t('editor.whichToChange')}
          scopes={scopes}
          onChoose={save}
          onClose={cancelScope}
        />
      )}
      {leaving && (
        <Sheet
          title={t('editor.discardTitle')}
          text={t('editor.discardText')}
          onClose={() => setLeaving(undefined)}
        >
          <Button
            kind="danger"
            label={t('editor.discard')}
            onPress={() => navigation.dispatch(leaving)}
          />
          <Button
            kind="secondary"
            label={t('editor.keepEditing')}
            onPress={() => setLeaving(undefined)}
          />
        </Sheet>
      )}
    </Screen>
  );
}
