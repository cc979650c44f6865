import { useEffect, useState } from 'react';
import type { Step } from '@/domain/importing/plan';
import type { Preview } from '@/services/importing/importing';
import type { PickedFile } from '@/services/importing/platform';
import { useCore } from '@/stores/hooks';

/** A file, or the ids of some of the phone's calendars. */
export type ImportSource = PickedFile | string[];

type Stage =
  | { name: 'reading' | 'saving'; share: number }
  | { name: 'failed'; error: unknown }
  | { name: 'preview'; preview: Preview }
  | { name: 'done'; steps: Step[] };

interface ImportRun {
  stage: Stage;
  apply(preview: Preview, restore: boolean): Promise<void>;
}

/** Reads a source for as long as the screen is open. An import that was confirmed runs to its end. */
export function useImport(source: ImportSource): ImportRun {
  const { importing, track } = useCore();
  const [stage, setStage] = useState<Stage>({ name: 'reading', share: 0 });

  useEffect(() => {
    const reading = new AbortController();
    const show = (next: Stage): void => void (reading.signal.aborted || setStage(next));
    const watch = {
      signal: reading.signal,
      onProgress: (share: number) => show({ name: 'reading', share }),
    };
    watch.onProgress(0);
    (Array.isArray(source)
      ? importing.previewCalendars(source, watch)
      : importing.previewFile(source, watch)
    ).then(
      (preview) => show({ name: 'preview', preview }),
      (error: unknown) => show({ name: 'failed', error }),
    );
    return () => reading.abort();
  }, [importing, source]);

  return {
    stage,
    async apply(preview, restore) {
      const onProgress = (share: number): void => setStage({ name: 'saving', share });
      onProgress(0);
      const saving = importing.apply(preview, { restore, onProgress });
      const isSaved = await track(saving.then((steps) => setStage({ name: 'done', steps })));
      if (!isSaved) setStage({ name: 'preview', preview });
    },
  };
}
