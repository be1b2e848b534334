export { Homepage } from '@/components/screens/homepage/Homepage'
