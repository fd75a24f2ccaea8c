import { useNavigation } from '@react-navigation/native';
import type { TabParamList } from '../config/routes';

/** Returns a function that closes every stack screen and selects a tab. */
export function useOpenTab(): (screen: keyof TabParamList) => void {
  const navigation = useNavigation();
  return (screen) => navigation.navigate('Tabs', { screen }, { pop: true });
}
