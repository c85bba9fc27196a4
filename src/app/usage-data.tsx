export { UsageDataScreen as default } from '@/features/usage-data/usage-data-screen';
