export { IncidentDetail } from '@/components/screens/incident-detail/IncidentDetail'
export { IncidentForm } from '@/components/screens/incident-form/IncidentForm'
export { Incidents } from '@/components/screens/incidents/Incidents'
