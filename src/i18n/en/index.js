import auth from './auth.json';
import common from './common.json';
import errors from './errors.json';
import home from './home.json';
import legal from './legal.json';
import movements from './movements.json';
import pin from './pin.json';
import profile from './profile.json';
import receipt from './receipt.json';
import register from './register.json';
import withdraw from './withdraw.json';

export const en = {
  ...auth,
  ...common,
  ...errors,
  ...home,
  ...legal,
  ...movements,
  ...pin,
  ...profile,
  ...receipt,
  ...register,
  ...withdraw,
};
