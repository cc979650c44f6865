import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useCore, useToast, useWords } from '@/stores/hooks';

/** Opens the system's file picker, and then the preview of what was picked. */
export function usePickFile(): () => void {
  const { importing, platform } = useCore();
  const { t } = useWords();
  const navigation = useNavigation();
  const toast = useToast();
  const { mutate, isPending } = useMutation({
    mutationFn: () => platform.files.pick(),
    onSuccess(file) {
      if (!file) return;
      importing.picked.setState({ file });
      navigation.navigate('Import', { show: 'file' });
    },
    onError: () => toast({ text: t('importing.pickFailed') }),
  });
  return () => isPending || mutate();
}

export function useExport(): { exportFile(): void; isExporting: boolean } {
  const { importing } = useCore();
  const { t } = useWords();
  const toast = useToast();
  const { mutate, isPending } = useMutation({
    mutationFn: importing.exportFile,
    onSuccess: (shared) => shared || toast({ text: t('importing.nothingToExport') }),
    onError: () => toast({ text: t('importing.exportFailed') }),
  });
  return { exportFile: () => isPending || mutate(), isExporting: isPending };
}
