/** The icon and tone of each category, in the order of the list. */
export const BILLER_CATEGORIES = {
  electricity: { icon: 'zap', tone: 'pending' },
  water: { icon: 'droplet', tone: 'teal' },
  gas: { icon: 'thermometer', tone: 'error' },
  phone: { icon: 'phone', tone: 'success' },
  tv: { icon: 'tv', tone: 'violet' },
  internet: { icon: 'wifi', tone: 'navy' },
  catalogSales: { icon: 'book-open', tone: 'violet' },
};
