export { AreaReport } from '@/components/screens/area-report/AreaReport'
