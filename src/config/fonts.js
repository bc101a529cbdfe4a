// The bundled font pairs, and the file of each family in each role.
import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';
import { DMSerifDisplay_400Regular } from '@expo-google-fonts/dm-serif-display/400Regular';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Lora_400Regular } from '@expo-google-fonts/lora/400Regular';
import { Montserrat_700Bold } from '@expo-google-fonts/montserrat/700Bold';
import { Nunito_400Regular } from '@expo-google-fonts/nunito/400Regular';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import { PlayfairDisplay_700Bold } from '@expo-google-fonts/playfair-display/700Bold';
import { SourceSans3_400Regular } from '@expo-google-fonts/source-sans-3/400Regular';
import { SpaceGrotesk_700Bold } from '@expo-google-fonts/space-grotesk/700Bold';

export const FONT_PAIRS = [
  { heading: 'Inter', body: 'Inter', mood: 'Neutral and clear' },
  { heading: 'Playfair Display', body: 'Source Sans 3', mood: 'Classic and editorial' },
  { heading: 'Space Grotesk', body: 'Inter', mood: 'Technical' },
  { heading: 'DM Serif Display', body: 'DM Sans', mood: 'Warm and refined' },
  { heading: 'Montserrat', body: 'Lora', mood: 'Bold over bookish' },
  { heading: 'Nunito', body: 'Nunito', mood: 'Round and friendly' },
];

const FILES = {
  heading: {
    Inter: Inter_700Bold,
    'Playfair Display': PlayfairDisplay_700Bold,
    'Space Grotesk': SpaceGrotesk_700Bold,
    'DM Serif Display': DMSerifDisplay_400Regular,
    Montserrat: Montserrat_700Bold,
    Nunito: Nunito_700Bold,
  },
  body: {
    Inter: Inter_400Regular,
    'Source Sans 3': SourceSans3_400Regular,
    'DM Sans': DMSans_400Regular,
    Lora: Lora_400Regular,
    Nunito: Nunito_400Regular,
  },
};

export const fontFilesOf = (headingFont, bodyFont) => ({
  heading: FILES.heading[headingFont],
  body: FILES.body[bodyFont],
});
