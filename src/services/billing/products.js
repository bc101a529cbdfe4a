// The ids of what can be bought.
export const AD_FREE = 'remove_ads';
export const TIP_PRODUCTS = { small: 'tip_small', medium: 'tip_medium', large: 'tip_large' };
