import { useRouter } from 'expo-router';

/** Returns a function that closes the calling screen, or shows Home if no screen is below it. */
export function useGoBack(): () => void {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace('/'));
}
