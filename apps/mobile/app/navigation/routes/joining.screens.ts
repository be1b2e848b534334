export { AskToJoin } from '@/components/screens/join-ask/AskToJoin'
export { JoinLink } from '@/components/screens/join-link/JoinLink'
export { JoinRequests } from '@/components/screens/join-requests/JoinRequests'
