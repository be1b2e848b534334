export { CreateScheme } from '@/components/screens/create-scheme/CreateScheme'
