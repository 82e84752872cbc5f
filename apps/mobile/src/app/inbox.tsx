export { InboxScreen as default } from '@/features/booking/inbox/inbox-screen';
