import { useNavigation } from '@react-navigation/native';

/** Does nothing once the screen has lost focus, so a double tap closes only one screen. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}
