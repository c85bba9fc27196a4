export { CreateCodeScreen as default } from '@/features/sync/create-code-screen';
