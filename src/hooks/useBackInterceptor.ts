import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';

// The back button, Android's back and iOS's swipe dispatch these.
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** While enabled, going back calls `onBack` and keeps the screen. Other navigation proceeds. */
export function useBackInterceptor(
  isEnabled: boolean,
  onBack: (action: NavigationAction) => void,
): void {
  const navigation = useNavigation();
  usePreventRemove(isEnabled, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) onBack(action);
    else navigation.dispatch(action);
  });
}
