export { Chat } from '@/components/screens/chat/Chat'
export { ChatPeople } from '@/components/screens/chat-people/ChatPeople'
export { Conversation } from '@/components/screens/conversation/Conversation'
