const pesoFormat = new Intl.NumberFormat('es-MX', {
  style: 'currency',
  currency: 'MXN',
});

export const formatCents = cents => pesoFormat.format(cents / 100);

/** @param {string} pesos The value of a number input with step 0.01. */
export const convertPesosToCents = pesos => Math.round(Number(pesos) * 100);

export const formatDateTime = isoTime =>
  new Date(isoTime).toLocaleString('en-GB', {
    dateStyle: 'medium',
    timeStyle: 'medium',
  });
