export { ScopeSheet } from './components/ScopeSheet';
export { EditorScreen } from './screens/EditorScreen';
