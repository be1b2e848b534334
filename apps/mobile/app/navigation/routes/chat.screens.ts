export { Chat } from '@/components/screens/chat/Chat'
