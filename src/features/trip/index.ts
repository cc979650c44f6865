export { LateStartNotice } from './components/LateStartNotice';
export { RideRow } from './components/RideRow';
export { RunningLateCard } from './components/RunningLateCard';
export { StatusButton, useNextStatus } from './components/StatusButton';
export { useArrival } from './hooks/useArrival';
export { useLateStart } from './hooks/useLateStart';
export { useStep } from './hooks/useStep';
export { TripScreen } from './screens/TripScreen';
