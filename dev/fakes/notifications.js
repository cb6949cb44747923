/** The notification tray. Like a phone, it drops what arrives without the permission. */
export const createFakeNotifications = permissions => {
  let pressListener = null;
  let undeliveredPresses = [];
  let displayed = [];

  const deliverPress = () =>
    pressListener && undeliveredPresses.splice(0).forEach(pressListener);

  return {
    showNotification: async notification => {
      if (permissions.getStatus('notifications') === 'granted') {
        displayed = [notification, ...displayed];
      }
    },
    clearNotifications: async () => {
      displayed = [];
    },
    subscribeToPresses: listener => {
      pressListener = listener;
      deliverPress();
      return () => {
        pressListener = null;
      };
    },

    /** Newest first. A repeated id is listed again, so that a test can see it. */
    listDisplayed: () => displayed,
    pressNotification: id => {
      const { data } = displayed.find(notification => notification.id === id);
      displayed = displayed.filter(notification => notification.id !== id);
      undeliveredPresses = [data];
      deliverPress();
    },
  };
};
