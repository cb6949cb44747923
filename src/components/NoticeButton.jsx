import TextButton from './TextButton';

/** The `action` of a Notice, aligned with its text. */
const NoticeButton = props => (
  <TextButton align="left" color="primary" {...props} />
);

export default NoticeButton;
