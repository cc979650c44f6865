export { AccountCard } from './components/AccountCard';
export { AccountNotice } from './components/AccountNotice';
export { Avatar } from './components/Avatar';
export { ConfirmSheet } from './components/ConfirmSheet';
export { NameForm, NameSheet } from './components/NameForm';
export { SignInEntry } from './components/SignInEntry';
export { useAction } from './hooks/useAction';
export { useConnection, useSession } from './hooks/useSession';
