export { MySchemes } from '@/components/screens/my-schemes/MySchemes'
export { Alerts } from '@/components/screens/alerts/Alerts'
