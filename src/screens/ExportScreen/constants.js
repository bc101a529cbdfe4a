// The formats on offer.
export const FORMAT_LABELS = {
  css: 'CSS',
  scss: 'SCSS',
  tailwind: 'Tailwind',
  swift: 'Swift',
  kotlin: 'Kotlin',
  json: 'JSON',
  pdf: 'PDF',
};
