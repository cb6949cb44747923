import auth from './auth.json';
import benefits from './benefits.json';
import cases from './cases.json';
import bills from './bills.json';
import cards from './cards.json';
import common from './common.json';
import deletion from './deletion.json';
import errors from './errors.json';
import help from './help.json';
import home from './home.json';
import legal from './legal.json';
import movements from './movements.json';
import notifications from './notifications.json';
import pin from './pin.json';
import profile from './profile.json';
import receipt from './receipt.json';
import register from './register.json';
import scan from './scan.json';
import transfer from './transfer.json';
import withdraw from './withdraw.json';

export const en = {
  ...auth,
  ...benefits,
  ...bills,
  ...cards,
  ...cases,
  ...common,
  ...deletion,
  ...errors,
  ...help,
  ...home,
  ...legal,
  ...movements,
  ...notifications,
  ...pin,
  ...profile,
  ...receipt,
  ...register,
  ...scan,
  ...transfer,
  ...withdraw,
};
