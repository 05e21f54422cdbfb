import { usePreventRemove } from '@react-navigation/native';

import { useAppNavigation } from './useAppNavigation';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/**
 * While `onBack` is set, the header's arrow and hardware Back call it instead of closing the
 * screen. It closes the screen by calling `close`. Use it once per screen.
 */
export function useBackStep(onBack: ((close: () => void) => void) | undefined): void {
  const navigation = useAppNavigation();
  usePreventRemove(onBack !== undefined, ({ data: { action } }) => {
    const close = () => navigation.dispatch(action);
    if (BACK_ACTION_TYPES.includes(action.type)) onBack?.(close);
    else close();
  });
}
