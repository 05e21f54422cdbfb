import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';

import type { StackParamList, ToolParams } from '@/constants/routes';
import type { ToolId } from '@/domain/records';

export function useAppNavigation() {
  return useNavigation<StackNavigationProp<StackParamList>>();
}

export function useRouteParams<Name extends keyof StackParamList>() {
  return useRoute<RouteProp<StackParamList, Name>>().params as StackParamList[Name];
}

/** The id and the params of the tool whose screen calls this hook. */
export function useToolRoute() {
  const { name, params } = useRoute<RouteProp<StackParamList, ToolId>>();
  return { toolId: name, ...params };
}

/** The params that a tool passes to the next one, so that its result still reaches the kit slot. */
export function useSlotParams(): ToolParams {
  const { kitSlot, limit, photoRule } = useToolRoute();
  return kitSlot ? { kitSlot, limit, photoRule } : {};
}
