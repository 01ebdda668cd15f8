import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';
import type { Routes } from '../../types/routes';

export const useAppNavigation = () => useNavigation<StackNavigationProp<Routes>>();
