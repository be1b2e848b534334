export { Votes } from '@/components/screens/votes/Votes'
