import { SAMPLE_TIME } from './samples';

export const card = { last4: '7894', locked: false, lockReason: null };

export const revealedCard = {
  pan: '9999991234567894',
  expiry: '01/31',
  cvv: '736',
};

export const brand = {
  id: 'pixelandia',
  name: 'Pixelandia',
  category: 'gaming',
  color: '#5B2FC9',
  instructions: 'Escribe el código en la tienda.',
  denominations: [{ denominationCents: 10000, isInStock: true }],
};

export const giftCard = {
  id: 'movement-gift',
  movementId: 'movement-gift',
  brandId: brand.id,
  brand: brand.name,
  category: brand.category,
  color: brand.color,
  instructions: brand.instructions,
  denominationCents: 10000,
  createdAt: SAMPLE_TIME,
};
