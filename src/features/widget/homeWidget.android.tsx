import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';
import { WIDGET_NAME } from '@/services/widget/entries';
import { AndroidWidget } from './components/AndroidWidget';
import type { HomeWidget } from './types';

export const homeWidget: HomeWidget = {
  show: ([entry]) =>
    requestWidgetUpdate({
      widgetName: WIDGET_NAME,
      renderWidget: (size) => ({
        light: <AndroidWidget entry={entry} look="light" size={size} />,
        dark: <AndroidWidget entry={entry} look="dark" size={size} />,
      }),
    }),
  onRefresh(refresh) {
    registerWidgetTaskHandler(async ({ widgetAction }) => {
      if (widgetAction !== 'WIDGET_DELETED') await refresh();
    });
  },
};
