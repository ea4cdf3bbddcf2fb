import type { IconName } from '@Constants/icons';

export const CONTEXT_ICONS: readonly { icon: IconName; label: string }[] = [
  { icon: 'pricetag', label: 'Tag' },
  { icon: 'call', label: 'Phone' },
  { icon: 'laptop', label: 'Laptop' },
  { icon: 'mail', label: 'Mail' },
  { icon: 'chatbubbles', label: 'Chat' },
  { icon: 'people', label: 'People' },
  { icon: 'home', label: 'Home' },
  { icon: 'business', label: 'Office' },
  { icon: 'briefcase', label: 'Briefcase' },
  { icon: 'school', label: 'School' },
  { icon: 'cart', label: 'Shopping' },
  { icon: 'car', label: 'Car' },
  { icon: 'book', label: 'Book' },
  { icon: 'barbell', label: 'Gym' },
  { icon: 'leaf', label: 'Garden' },
  { icon: 'hammer', label: 'Tools' },
  { icon: 'airplane', label: 'Travel' },
  { icon: 'cafe', label: 'Coffee' },
];
