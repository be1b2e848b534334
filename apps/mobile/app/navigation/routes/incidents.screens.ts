export { Incidents } from '@/components/screens/incidents/Incidents'
