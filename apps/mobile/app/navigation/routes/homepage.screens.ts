export { Homepage } from '@/components/screens/homepage/Homepage'
export { HomepageForm } from '@/components/screens/homepage/HomepageForm'
