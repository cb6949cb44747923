import { isGuessablePin } from './pin';

it.each(['123456', '654321', '567890', '000000', '121212', '123123'])(
  'calls %s guessable',
  pin => {
    expect(isGuessablePin(pin)).toBe(true);
  },
);

it.each(['482915', '112358', '123457'])('accepts %s', pin => {
  expect(isGuessablePin(pin)).toBe(false);
});
