import { Roboto_400Regular } from '@expo-google-fonts/roboto/400Regular';
import { Roboto_500Medium } from '@expo-google-fonts/roboto/500Medium';
import { Roboto_700Bold } from '@expo-google-fonts/roboto/700Bold';
import Icons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';

/** True once loading has ended. If it fails, the app carries on in the system's font. */
export function useAppFonts(): boolean {
  const [loaded, error] = useFonts({ Roboto_400Regular, Roboto_500Medium, Roboto_700Bold, ...Icons.font });
  return loaded || error !== null;
}
