export { Members } from '@/components/screens/members/Members'
