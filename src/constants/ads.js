import { accents } from '../theme';

/** Classified-ad categories in display order. */
export const AD_CATEGORIES = {
  furniture: { icon: 'bed', color: accents.teal },
  electronics: { icon: 'laptop', color: accents.blue },
  appliances: { icon: 'flash', color: accents.amber },
  clothing: { icon: 'shirt', color: accents.magenta },
  children: { icon: 'balloon', color: accents.pink },
  hobbies: { icon: 'bicycle', color: accents.green },
  services: { icon: 'construct', color: accents.orange },
  jobs: { icon: 'briefcase', color: accents.indigo },
  other: { icon: 'pricetag', color: accents.slate },
};
