export { Profile } from '@/components/screens/profile/Profile'
