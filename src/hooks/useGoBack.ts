import { useNavigation, useRouter } from 'expo-router';

/**
 * Returns a function that closes the calling screen, or shows Home if no screen is below it.
 * It does nothing once that screen has lost focus, so a double tap closes one screen only.
 */
export function useGoBack(): () => void {
  const router = useRouter();
  // Unlike the router, which queues its actions, `navigation` changes the focus at once.
  const navigation = useNavigation();
  return () => {
    if (!navigation.isFocused()) return;
    if (navigation.canGoBack()) navigation.goBack();
    else router.replace('/');
  };
}
