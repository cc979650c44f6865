import { HStack, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  background,
  containerBackground,
  cornerRadius,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  padding,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';
import type { WidgetEntry } from '@/services/widget/entries';

/**
 * This function's text runs in the widget's own runtime, which knows the imports above and nothing
 * else of the app. The system's placeholder calls it with an empty entry.
 */
export function IosWidget(entry: Partial<WidgetEntry>, system: WidgetEnvironment): ReactElement {
  'widget';
  const colors = system.colorScheme === 'dark' ? entry.dark : entry.light;
  if (!colors || !entry.link || !entry.times) {
    return <Spacer modifiers={[containerBackground('clear', 'widget')]} />;
  }
  const isWide = system.widgetFamily === 'systemMedium';
  const Times = isWide ? HStack : VStack;
  // A tinted home screen paints every opaque colour alike, so a filled tile would hide its text.
  const isTinted =
    system.widgetRenderingMode === 'accented' || system.widgetRenderingMode === 'vibrant';
  // iOS 16 gives a widget neither margins nor a container.
  const isBare = !system.widgetContentMargins;
  const tile = [
    padding({ horizontal: isWide ? 12 : 8, vertical: isWide ? 8 : 4 }),
    frame({ maxWidth: Infinity, alignment: 'leading' }),
    foregroundStyle(colors.accent),
    background(isTinted ? '#FFFFFF26' : colors.accentSoft),
    cornerRadius(isWide ? 16 : 10),
    lineLimit(1),
    minimumScaleFactor(0.8),
  ];

  return (
    <VStack
      alignment="leading"
      spacing={2}
      modifiers={[
        padding({ all: isBare ? 16 : 0 }),
        frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: 'topLeading' }),
        isBare ? background(colors.background) : containerBackground(colors.background, 'widget'),
        widgetURL(entry.link),
      ]}
    >
      <Text modifiers={[font({ size: 12 }), foregroundStyle(colors.muted)]}>{entry.heading}</Text>
      <Text
        modifiers={[
          font({ size: isWide ? 18 : 16, weight: 'heavy' }),
          foregroundStyle(colors.text),
          lineLimit(entry.times.length > 0 ? 2 : 3),
        ]}
      >
        {entry.title}
      </Text>
      <Spacer minLength={0} />
      <Times spacing={isWide ? 8 : 4}>
        {entry.times.map((it) => {
          const label = <Text modifiers={[font({ size: 12 })]}>{it.label}</Text>;
          const figures = [font({ size: isWide ? 24 : 16, weight: 'heavy' }), monospacedDigit()];
          const time = <Text modifiers={figures}>{it.time}</Text>;
          return isWide ? (
            <VStack key={it.label} alignment="leading" spacing={0} modifiers={tile}>
              {label}
              {time}
            </VStack>
          ) : (
            <HStack key={it.label} spacing={0} modifiers={tile}>
              {label}
              <Spacer minLength={2} />
              {time}
            </HStack>
          );
        })}
      </Times>
    </VStack>
  );
}
