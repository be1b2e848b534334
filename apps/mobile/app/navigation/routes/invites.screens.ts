export { Invite } from '@/components/screens/invite/Invite'
export { Invitation } from '@/components/screens/invitations/Invitation'
export { Invitations } from '@/components/screens/invitations/Invitations'
export { InviteProgress } from '@/components/screens/invitations/InviteProgress'
