export { EnterCodeScreen as default } from '@/features/sync/enter-code-screen';
