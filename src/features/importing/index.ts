export { ImportCard } from './components/ImportCard';
export { WaitingNotice } from './components/WaitingNotice';
export { useWaitingThisWeek } from './hooks/useWaiting';
export { ImportScreen } from './screens/ImportScreen';
