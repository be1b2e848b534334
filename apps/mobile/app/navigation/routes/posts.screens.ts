export { Noticeboard } from '@/components/screens/noticeboard/Noticeboard'
export { PostDetail } from '@/components/screens/post-detail/PostDetail'
export { PostForm } from '@/components/screens/post-form/PostForm'
