export { useWaitingCount } from './hooks/useListItems';
export { FriendsScreen } from './screens/FriendsScreen';
