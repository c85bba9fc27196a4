import { router } from 'expo-router';
import type { HillId } from '@/core/hills/hill';

// Unlike push, navigate ignores a second tap on the same hill.
export const openHill = (id: HillId): void => router.navigate(`/hill/${id}`);

// A page opened from a link has nothing behind it.
export const goBack = (): void => (router.canGoBack() ? router.back() : router.replace('/'));
