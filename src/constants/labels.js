// The words on screen for each stored value, in the order that they are offered.
export const SOURCE_LABELS = {
  photo: 'Photo',
  harmony: 'Harmony',
  mono: 'Monochromatic',
  random: 'Random',
  pastel: 'Pastel',
  vibrant: 'Vibrant',
  manual: 'Manual',
};

export const HARMONY_LABELS = {
  complementary: 'Complementary',
  analogous: 'Analogous',
  triadic: 'Triadic',
  'split-complementary': 'Split-complementary',
  tetradic: 'Tetradic',
  square: 'Square',
};

export const VIEW_LABELS = { card: 'Card', pie: 'Pie', gradient: 'Gradient', grid: 'Grid' };

export const THEME_LABELS = {
  light: 'Light',
  dark: 'Dark',
  midnight: 'Midnight',
  oled: 'OLED Black',
  system: 'System',
};

export const ROLE_LABELS = {
  primary: 'Primary',
  secondary: 'Secondary',
  accent: 'Accent',
  background: 'Background',
  text: 'Text',
};

export const CONTACT_LABELS = { company: 'Company', website: 'Website', email: 'Email', phone: 'Phone' };

export const PLACEMENT_LABELS = { topLeft: 'Top left', center: 'Center', topRight: 'Top right' };

export const MOCKUP_LABELS = {
  businessCard: 'Business card',
  mobileScreen: 'Mobile screen',
  webHero: 'Web hero',
  letterhead: 'Letterhead',
};
