import CompactText from './CompactText';
import HeaderBar from './HeaderBar';

const TabHeader = ({ title }) => (
  <HeaderBar>
    <CompactText role="heading" variant="title">
      {title}
    </CompactText>
  </HeaderBar>
);

export default TabHeader;
