import { useState, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import type { Settings } from '@/domain/settings';
import { PlaceSearch } from '@/features/places';
import { useCore, useSettings, useWords } from '@/stores/hooks';
import { Habits } from '../components/Habits';
import { PermissionReasons } from '../components/PermissionReasons';
import { StepFrame, STEPS } from '../components/StepFrame';
import { Welcome } from '../components/Welcome';

/** Nothing is stored until the end, since having a home is what ends onboarding. */
export function OnboardingScreen(): ReactNode {
  const { settings, permissions, track } = useCore();
  const { t } = useWords();
  const stored = useSettings();
  const [answers, setAnswers] = useState<Partial<Settings>>({});
  const [index, setIndex] = useState(-1);

  const answer = (changes: Partial<Settings>): void => setAnswers({ ...answers, ...changes });
  const back = (): void => setIndex(index - 1);
  function next(): void {
    if (index < STEPS.length - 1) setIndex(index + 1);
    else void track(settings.change(answers));
  }

  if (index < 0) return <Welcome onStart={next} />;
  const step = STEPS[index];
  if (step === 'home') {
    return (
      <StepFrame step={step} onBack={back}>
        <PlaceSearch
          onPick={(home) => {
            answer({ home });
            next();
          }}
        />
      </StepFrame>
    );
  }
  if (step === 'habits') {
    return (
      <StepFrame
        step={step}
        onBack={back}
        buttons={<Button label={t('onboarding.next')} onPress={next} />}
      >
        <Habits settings={{ ...stored, ...answers }} onChange={answer} />
      </StepFrame>
    );
  }
  const buttons = (
    <>
      <Button compact kind="plain" label={t('onboarding.notNow')} onPress={next} />
      <Button
        label={t(`onboarding.${step}.allow`)}
        onPress={() => track(permissions.request(step)).then(next)}
      />
    </>
  );
  return (
    <StepFrame key={step} step={step} onBack={back} buttons={buttons}>
      <PermissionReasons permission={step} />
    </StepFrame>
  );
}
