export { AlertCheckScreen } from './screens/AlertCheckScreen';
export { SettingsScreen } from './screens/SettingsScreen';
export { SourcesScreen } from './screens/SourcesScreen';
