import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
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
import { dayOf } from '@/domain/time';
import { QuickAddField } from '@/features/quick-add';
import { HomeRevealNotice } from '@/features/sharing';
import type { StackProps } from '@/navigation/routes';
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

export function EditorForm({ initial, editing, navigation }: Props): ReactNode {
  const { t, zone } = useWords();
  const today = useToday();
  const form = useDraft(initial, editing);
  const { save, scopes, cancelScope, saved } = useSave(form, editing);
  const scroller = useRef<ScrollView>(null);
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(form.isDirty && !saved, ({ data }) => setLeaving(data.action));

  const showSaved = useEffectEvent((occurrence?: Occurrence) => {
    if (editing && occurrence) return navigation.popTo('Detail', { occurrenceId: occurrence.id });
    const day = occurrence && dayOf(occurrence.start, zone);
    const params = { day: day === today ? undefined : day, focusAt: occurrence?.start };
    navigation.popTo('Tabs', { screen: 'Today', params });
  });
  useEffect(() => saved && showSaved(saved.occurrence), [saved]);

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
