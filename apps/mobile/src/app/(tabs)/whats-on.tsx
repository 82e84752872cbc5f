export { WhatsOnScreen as default } from '@/features/whats-on/whats-on-screen';
