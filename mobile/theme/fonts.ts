import Ionicons from '@expo/vector-icons/Ionicons';
import { Quicksand_500Medium } from '@expo-google-fonts/quicksand/500Medium';
import { Quicksand_600SemiBold } from '@expo-google-fonts/quicksand/600SemiBold';
import { Quicksand_700Bold } from '@expo-google-fonts/quicksand/700Bold';

export const fonts = { Quicksand_500Medium, Quicksand_600SemiBold, Quicksand_700Bold, ...Ionicons.font };
