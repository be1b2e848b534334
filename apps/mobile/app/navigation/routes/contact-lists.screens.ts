export { InviteMany } from '@/components/screens/invite-many/InviteMany'
