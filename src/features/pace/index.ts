export { PaceProposal } from './components/PaceProposal';
export { usePace } from './hooks/usePace';
export { PaceScreen } from './screens/PaceScreen';
