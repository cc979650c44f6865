import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ToneName } from '@/theme/palette';
import { useFontScale, usePalette } from '@/theme/ThemeProvider';
import { radius, space, TARGET } from '@/theme/tokens';
import type { IconName } from './Icon';
import { Tap } from './Press';
import { Text } from './Text';
import { TextIcon } from './TextIcon';

interface Props {
  icon: IconName;
  title?: string;
  text: string;
  tone?: ToneName;
  actions?: { label: string; onPress(): unknown }[];
}

/** A banner that says what is going on and offers what to do about it. */
export function Notice({ icon, title, text, tone = 'neutral', actions = [] }: Props): ReactNode {
  const palette = usePalette();
  const flexBasis = (actions.length > 1 ? 400 : 190) * useFontScale();
  const { soft, text: color } = palette[tone];
  return (
    <View role="status" style={[styles.notice, { backgroundColor: soft }]}>
      <View style={[styles.message, { flexBasis }]}>
        <TextIcon beside={title ? 'label' : 'caption'} name={icon} size={19} color={color} />
        <View style={styles.texts}>
          {!!title && (
            <Text variant="label" color={color}>
              {title}
            </Text>
          )}
          <Text variant="caption" color={color}>
            {text}
          </Text>
        </View>
      </View>
      {actions.map(({ label, onPress }) => (
        <Tap
          key={label}
          onPress={onPress}
          style={[styles.action, { backgroundColor: palette.surface }]}
        >
          <Text variant="label" color={color} center>
            {label}
          </Text>
        </Tap>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.md,
  },
  message: { flexGrow: 100, flexShrink: 1, flexDirection: 'row', gap: space.sm },
  texts: { flex: 1 },
  action: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: TARGET,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderRadius: radius.sm + 2,
  },
});
