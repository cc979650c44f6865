export { QuickAddField } from './components/QuickAddField';
