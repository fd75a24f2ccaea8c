import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { StackParamList, TabParamList } from '../config/routes';

export const Stack = createNativeStackNavigator<StackParamList>();
export const Tab = createBottomTabNavigator<TabParamList>();

/** Screens draw their own headers. */
export const SCREEN_OPTIONS = { headerShown: false };
