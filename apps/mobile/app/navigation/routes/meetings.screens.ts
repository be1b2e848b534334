export { Meetings } from '@/components/screens/meetings/Meetings'
