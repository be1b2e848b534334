export { Home } from '@/components/screens/home/Home'
