import { createNavigationContainerRef } from '@react-navigation/native';

import type { StackParamList } from '@/constants/routes';

export const navigationRef = createNavigationContainerRef<StackParamList>();
