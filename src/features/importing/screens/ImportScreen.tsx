import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { StackProps } from '@/navigation/routes';
import { useCore, useWords } from '@/stores/hooks';
import { CalendarChooser } from '../components/CalendarChooser';
import { ImportFlow } from '../components/ImportFlow';
import { WaitingList } from '../components/WaitingList';
import { usePickFile } from '../hooks/useFiles';

function FileImport(): ReactNode {
  const { t } = useWords();
  const { file } = useStore(useCore().importing.picked);
  const pickFile = usePickFile();
  return (
    file && (
      <ImportFlow source={file} remedy={{ label: t('importing.otherFile'), onPress: pickFile }} />
    )
  );
}

const PAGES = { file: FileImport, calendars: CalendarChooser, waiting: WaitingList };

export function ImportScreen({ route }: StackProps<'Import'>): ReactNode {
  const Shown = PAGES[route.params.show];
  return <Shown />;
}
