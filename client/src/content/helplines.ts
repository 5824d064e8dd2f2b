/** Bundled, so that they show with no connection. Check each one before every release. */
export const HELPLINES = [
  { id: 'us', contact: '988', url: 'tel:988', icon: 'phone' },
  { id: 'ukIreland', contact: '116 123', url: 'tel:116123', icon: 'phone' },
  {
    id: 'elsewhere',
    contact: 'findahelpline.com',
    url: 'https://findahelpline.com',
    icon: 'globe',
  },
] as const;
