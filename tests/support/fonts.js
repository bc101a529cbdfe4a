// The heading and body families that released kits can name.
export const FONT_FAMILIES = [
  ['Inter', 'Inter'],
  ['Playfair Display', 'Source Sans 3'],
  ['Space Grotesk', 'Inter'],
  ['DM Serif Display', 'DM Sans'],
  ['Montserrat', 'Lora'],
  ['Nunito', 'Nunito'],
];
