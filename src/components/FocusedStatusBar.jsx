import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'react-native';

/** Screens stay mounted under others, so only the focused one sets the style. */
const FocusedStatusBar = ({ isOnDark = false }) =>
  useIsFocused() && (
    <StatusBar barStyle={isOnDark ? 'light-content' : 'dark-content'} />
  );

export default FocusedStatusBar;
