import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { homeWidget } from '@/features/widget';
import { phonePlatform } from '@/phone/platform';
import { createCore } from '@/services/core';
import App from './App';

void preventAutoHideAsync();

const core = createCore(phonePlatform);
homeWidget.onRefresh?.(core.refreshWidget);
registerRootComponent(() => createElement(App, { core }));
