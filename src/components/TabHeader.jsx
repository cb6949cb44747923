import AppText from './AppText';
import HeaderBar from './HeaderBar';

const TabHeader = ({ title }) => (
  <HeaderBar>
    <AppText role="heading" variant="title">
      {title}
    </AppText>
  </HeaderBar>
);

export default TabHeader;
