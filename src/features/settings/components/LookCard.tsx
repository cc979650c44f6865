import type { ReactNode } from 'react';
import { Card } from '@/components/Card';
import { Pills } from '@/components/choices/Pills';
import { Swatches } from '@/components/choices/Swatches';
import { APPEARANCES, LANGUAGE_CHOICES } from '@/domain/settings';
import { useSettings, useWords } from '@/stores/hooks';
import { THEME_SWATCHES } from '@/theme/palette';
import { useChangeSettings } from '../hooks/useChangeSettings';

export function LookCard(): ReactNode {
  const { t } = useWords();
  const settings = useSettings();
  const change = useChangeSettings();
  return (
    <>
      <Card title={t('settings.theme')}>
        <Swatches
          label={t('settings.themeColor')}
          colors={THEME_SWATCHES}
          value={settings.themeColor}
          onChange={(themeColor) => change({ themeColor })}
        />
        <Pills
          label={t('settings.appearanceLabel')}
          options={APPEARANCES}
          value={settings.appearance}
          labelOf={(option) => t(`settings.appearance.${option}`)}
          onPress={(appearance) => change({ appearance })}
        />
      </Card>
      <Card title={t('settings.languageLabel')}>
        <Pills
          label={t('settings.languageLabel')}
          options={LANGUAGE_CHOICES}
          value={settings.language}
          labelOf={(option) => t(`settings.language.${option}`)}
          onPress={(language) => change({ language })}
        />
      </Card>
    </>
  );
}
