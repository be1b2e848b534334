export { Deletions } from '@/components/screens/deletions/Deletions'
export { MyData } from '@/components/screens/my-data/MyData'
