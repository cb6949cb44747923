import openapi from '../../server/openapi.json';
import { createI18n } from '../i18n/createI18n';
import { getNotificationText } from './notifications';

const VALUES = { amountCents: 150050, counterparty: 'Tienda <Sol> & Cía' };

const getText = (type, values, language = 'es-MX') =>
  getNotificationText(
    { type, values: { ...VALUES, ...values } },
    createI18n(language).t,
  );

it.each(openapi.components.schemas.NotificationType.enum)(
  'has a sentence for %s',
  type => {
    expect(getText(type).title).not.toBe(getText('futureType').title);
  },
);

it("words a movement by its type, in the holder's language", () => {
  expect(getText('debit', { movementType: 'transferOut' }, 'en')).toEqual({
    title: 'You sent $1,500.50',
    body: 'To Tienda <Sol> & Cía',
  });
});

it('gives the reason of a declined purchase', () => {
  expect(getText('cardDeclined', { reason: 'card_locked' }).body).toContain(
    'tu tarjeta está bloqueada',
  );
});
