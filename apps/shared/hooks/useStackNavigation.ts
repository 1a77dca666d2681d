import { useNavigation } from '@react-navigation/native';
import type { StackNavigation } from '../types';

export const useStackNavigation = () => useNavigation<StackNavigation>();
