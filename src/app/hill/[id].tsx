import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { hillById } from '@/core/hills/catalogue';
import { HillDetailScreen } from '@/features/hill-detail/hill-detail-screen';
import { NotFoundScreen } from '@/features/shell/not-found-screen';

export default function HillRoute(): ReactElement {
  const hill = hillById(useLocalSearchParams<{ id: string }>().id);
  return hill ? <HillDetailScreen hill={hill} /> : <NotFoundScreen />;
}
