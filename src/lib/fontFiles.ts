// One import a weight: a package's root would bundle every weight that it has.
import Ionicons from '@expo/vector-icons/Ionicons';
import { BebasNeue_400Regular } from '@expo-google-fonts/bebas-neue/400Regular';
import { DMMono_400Regular } from '@expo-google-fonts/dm-mono/400Regular';
import { DMMono_500Medium } from '@expo-google-fonts/dm-mono/500Medium';
import { DMMono_500Medium_Italic } from '@expo-google-fonts/dm-mono/500Medium_Italic';
import { InstrumentSans_400Regular } from '@expo-google-fonts/instrument-sans/400Regular';
import { InstrumentSans_500Medium } from '@expo-google-fonts/instrument-sans/500Medium';
import { InstrumentSans_600SemiBold } from '@expo-google-fonts/instrument-sans/600SemiBold';
import { InstrumentSans_700Bold } from '@expo-google-fonts/instrument-sans/700Bold';
import { InstrumentSerif_400Regular } from '@expo-google-fonts/instrument-serif/400Regular';
import { InstrumentSerif_400Regular_Italic } from '@expo-google-fonts/instrument-serif/400Regular_Italic';
import { PlayfairDisplay_400Regular_Italic } from '@expo-google-fonts/playfair-display/400Regular_Italic';
import { PlayfairDisplay_500Medium } from '@expo-google-fonts/playfair-display/500Medium';
import type { FontSource } from 'expo-font';

import type { fonts } from './tokens';

export const FONT_FILES: Record<(typeof fonts)[keyof typeof fonts], FontSource> = {
  ...Ionicons.font,
  BebasNeue_400Regular,
  DMMono_400Regular,
  DMMono_500Medium,
  DMMono_500Medium_Italic,
  InstrumentSans_400Regular,
  InstrumentSans_500Medium,
  InstrumentSans_600SemiBold,
  InstrumentSans_700Bold,
  InstrumentSerif_400Regular,
  InstrumentSerif_400Regular_Italic,
  PlayfairDisplay_400Regular_Italic,
  PlayfairDisplay_500Medium,
};
