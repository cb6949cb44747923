import BottomSheet from './BottomSheet';
import Button from './Button';
import EmptyState from './EmptyState';
import ErrorNotice from './ErrorNotice';

/** Asks before a destructive action. Open while mounted. */
const ConfirmSheet = ({
  icon,
  title,
  message,
  confirmLabel,
  dismissLabel,
  error,
  isLoading,
  onConfirm,
  onClose,
}) => (
  <BottomSheet label={title} onClose={onClose}>
    <EmptyState icon={icon} message={message} title={title} tone="error" />
    <ErrorNotice error={error} />
    <Button
      isLoading={isLoading}
      label={confirmLabel}
      onPress={onConfirm}
      variant="danger"
    />
    <Button label={dismissLabel} onPress={onClose} variant="outline" />
  </BottomSheet>
);

export default ConfirmSheet;
