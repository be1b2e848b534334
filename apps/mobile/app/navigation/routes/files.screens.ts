export { Files } from '@/components/screens/files/Files'
