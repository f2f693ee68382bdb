export const RECENT_LIST_KEY = ['recentProducts'];
export const STORED_PRODUCT_KEY = 'storedProduct';
