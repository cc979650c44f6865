export { FriendChips } from './components/FriendChips';
export { HomeRevealNotice } from './components/HomeRevealNotice';
export { InvitationRow } from './components/InvitationRow';
export { Participants } from './components/Participants';
export { ShareSheet } from './components/ShareSheet';
export { useInvitations } from './hooks/useInvitations';
export { InvitationScreen } from './screens/InvitationScreen';
