export { Invite } from '@/components/screens/invite/Invite'
