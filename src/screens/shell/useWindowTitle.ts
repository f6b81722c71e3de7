import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Names the page in the browser's tab and history. */
export function useWindowTitle(title: string | undefined): void {
  const navigation = useNavigation();
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);
}
