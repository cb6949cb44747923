// On Android, react-native-maps needs a Google Maps key even for local tiles.
export { default } from '../components/map/TileMap';
