import type { ReactElement } from 'react';
import { FlexWidget, TextWidget, type HexColor } from 'react-native-android-widget';
import type { WidgetColors, WidgetEntry } from '@/services/widget/entries';
import { radius, space } from '@/theme/tokens';

interface Props {
  entry: WidgetEntry;
  look: 'light' | 'dark';
  size: { width: number; height: number };
}

const SIDE_BY_SIDE_WIDTH = 220;
const TWO_LINE_HEIGHT = 165;
/** It is drawn into a bitmap of a fixed size, which larger text would overflow. */
const FIXED = { allowFontScaling: false, maxLines: 1, truncate: 'END' } as const;

/** The library calls this outside React, so it can use no hooks. */
export function AndroidWidget({ entry, look, size }: Props): ReactElement {
  const { heading, title, times, link } = entry;
  const colors = entry[look] as Record<keyof WidgetColors, HexColor>;
  const isWide = size.width >= SIDE_BY_SIDE_WIDTH;
  const isTall = size.height >= TWO_LINE_HEIGHT;
  const spoken = [heading, title, ...times.map(({ label, time }) => `${label} ${time}`)];
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: link }}
      accessibilityLabel={spoken.join(', ')}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        justifyContent: 'space-between',
        padding: isWide && isTall ? space.lg : space.md,
        borderRadius: radius.lg,
        backgroundColor: colors.background,
      }}
    >
      <FlexWidget style={{ width: 'match_parent' }}>
        <TextWidget {...FIXED} text={heading} style={{ fontSize: 12, color: colors.muted }} />
        <TextWidget
          {...FIXED}
          text={title}
          maxLines={times.length === 0 ? 3 : isTall ? 2 : 1}
          style={{ fontSize: isWide ? 18 : 16, fontWeight: '800', color: colors.text }}
        />
      </FlexWidget>
      <FlexWidget style={{ width: 'match_parent', flexDirection: isWide ? 'row' : 'column' }}>
        {times.map(({ label, time }, index) => (
          <FlexWidget
            key={label}
            style={{
              backgroundColor: colors.accentSoft,
              ...(isWide
                ? {
                    flex: 1,
                    width: 0,
                    marginLeft: index * space.sm,
                    paddingHorizontal: space.md,
                    paddingVertical: isTall ? space.sm : space.xs,
                    borderRadius: radius.md,
                  }
                : {
                    width: 'match_parent',
                    flexDirection: 'row',
                    alignItems: 'center',
                    justifyContent: 'space-between',
                    marginTop: index * space.xs,
                    paddingHorizontal: space.sm,
                    paddingVertical: isTall ? space.xs : 1,
                    borderRadius: radius.sm,
                  }),
            }}
          >
            <TextWidget {...FIXED} text={label} style={{ fontSize: 12, color: colors.accent }} />
            <TextWidget
              {...FIXED}
              text={time}
              style={{ fontSize: isWide ? 24 : 16, fontWeight: '800', color: colors.accent }}
            />
          </FlexWidget>
        ))}
      </FlexWidget>
    </FlexWidget>
  );
}
