import { createWidget } from 'expo-widgets';
import { WIDGET_NAME } from '@/services/widget/entries';
import { IosWidget } from './components/IosWidget';
import type { HomeWidget } from './types';

const widget = createWidget(WIDGET_NAME, IosWidget);

export const homeWidget: HomeWidget = {
  async show(entries) {
    widget.updateTimeline(entries.map((props) => ({ date: new Date(props.from), props })));
  },
};
