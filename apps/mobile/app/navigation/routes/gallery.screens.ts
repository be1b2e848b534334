export { GalleryEntry } from '@/components/screens/gallery-entry/GalleryEntry'
export { GalleryForm } from '@/components/screens/gallery-form/GalleryForm'
export { Gallery } from '@/components/screens/gallery/Gallery'
export { GallerySearch } from '@/components/screens/gallery-search/GallerySearch'
