import { Image } from 'react-native';
import logo from '../assets/logo.svg';

const DEV_API_PORT = 8000;

// Metro serves a debug build's assets, so an asset URL names Metro's host.
const metroUrl = new URL(Image.resolveAssetSource(logo).uri);

export const debugConfig = {
  apiUrl: `http://${metroUrl.hostname}:${DEV_API_PORT}`,
  supportPhone: '800 000 0000',
  supportEmail: 'ayuda@example.com',
};
