import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { dayOf } from '@/domain/time';
import { firstStepText } from '@/i18n/trips';
import { useToday, useWords } from '@/stores/hooks';
import { useNextStep } from '@/stores/planHooks';
import { markColor } from '@/theme/palette';
import { usePalette } from '@/theme/ThemeProvider';

export const UpNextCard = memo(function UpNextCard(): ReactNode {
  const { navigate } = useNavigation();
  const words = useWords();
  const today = useToday();
  const { dark } = usePalette();
  const plan = useNextStep()?.plan;
  const { t } = words;
  if (!plan) {
    return (
      <Card list>
        <Row
          icon="calendar-plus"
          title={t('common.noUpcoming')}
          subtitle={t('calendar.addOne')}
          onPress={() => navigate('Editor', { day: today })}
        />
      </Card>
    );
  }
  const { id, title, start, place, choices } = plan.occurrence;
  return (
    <Card
      list
      title={t('calendar.upNext')}
      accessory={
        <Text variant="caption" muted>
          {words.date(dayOf(start, words.zone), 'long')}
        </Text>
      }
    >
      <Row
        leading={
          <View style={[styles.stripe, { backgroundColor: markColor(choices.color, dark) }]} />
        }
        title={title}
        subtitle={`${words.clock(start)} · ${words.name(place)}`}
        chevron={false}
        onPress={() => navigate('Detail', { occurrenceId: id })}
      >
        <Chip
          tone="accent"
          icon={plan.prepMinutes > 0 ? 'hanger' : 'door-open'}
          label={firstStepText(plan, words)}
        />
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({ stripe: { width: 4, height: 38, borderRadius: 2 } });
