import Constants from 'expo-constants';
import { type AppConfig, appConfigSchema } from '@/core/config';

export const config: AppConfig = appConfigSchema.parse(Constants.expoConfig?.extra ?? {});
