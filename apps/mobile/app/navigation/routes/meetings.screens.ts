export { MeetingDetail } from '@/components/screens/meetings/MeetingDetail'
export { MeetingForm } from '@/components/screens/meetings/MeetingForm'
export { Meetings } from '@/components/screens/meetings/Meetings'
