export { Reports } from '@/components/screens/reports/Reports'
