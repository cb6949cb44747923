/** The notification tray. Like a phone, it drops what arrives without the permission. */
export const createFakeNotifications = permissions => {
  const pressListeners = new Set();
  let displayed = [];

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
      pressListeners.add(listener);
      return () => {
        pressListeners.delete(listener);
      };
    },

    /** Newest first. A repeated id is listed again, so that a test can see it. */
    listDisplayed: () => displayed,
    pressNotification: id => {
      const { data } = displayed.find(notification => notification.id === id);
      displayed = displayed.filter(notification => notification.id !== id);
      pressListeners.forEach(listener => listener(data));
    },
  };
};
