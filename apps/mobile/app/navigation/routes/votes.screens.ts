export { VoteDetail } from '@/components/screens/votes/VoteDetail'
export { VoteForm } from '@/components/screens/votes/VoteForm'
export { Votes } from '@/components/screens/votes/Votes'
