export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 22, xxl: 32 };

export const radii = {
  input: 10,
  button: 12,
  card: 14,
  hero: 16,
  sheet: 22,
  pill: 999,
};

export const sizes = { touchTarget: 48, control: 54 };

export const shadows = {
  card: { boxShadow: '0 1px 4px rgba(0, 0, 0, 0.06)' },
  button: { boxShadow: '0 4px 10px rgba(10, 61, 98, 0.22)' },
  tabBar: { boxShadow: '0 -2px 8px rgba(0, 0, 0, 0.07)' },
};
