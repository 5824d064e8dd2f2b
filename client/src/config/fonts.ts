import { Manrope_400Regular } from '@expo-google-fonts/manrope/400Regular';
import { Manrope_600SemiBold } from '@expo-google-fonts/manrope/600SemiBold';
import { Unbounded_600SemiBold } from '@expo-google-fonts/unbounded/600SemiBold';
import Feather from '@expo/vector-icons/Feather';

export const FONT_FILES = {
  Manrope_400Regular,
  Manrope_600SemiBold,
  Unbounded_600SemiBold,
  ...Feather.font,
};
