export { Gallery } from '@/components/screens/gallery/Gallery'
