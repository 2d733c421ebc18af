import { useNavigation } from 'expo-router';
import { useEffect } from 'react';

export function usePageTitle(title: string): void {
  const navigation = useNavigation();
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);
}
