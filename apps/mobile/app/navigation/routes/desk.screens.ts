export { AllIncidents } from '@/components/screens/desk/incidents/AllIncidents'
export { Diary } from '@/components/screens/desk/diary/Diary'
export { NeedsYou } from '@/components/screens/desk/needs/NeedsYou'
