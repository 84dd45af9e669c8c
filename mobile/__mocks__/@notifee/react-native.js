const phone = {};

/** A phone that has not been asked for permission, and will answer with `answer`. */
function resetPhone() {
  Object.assign(phone, { status: -1, answer: 1, triggers: new Map(), shown: [], initial: null });
}
resetPhone();

module.exports = {
  __esModule: true,
  phone,
  resetPhone,
  AlarmType: { SET_AND_ALLOW_WHILE_IDLE: 1 },
  AuthorizationStatus: { NOT_DETERMINED: -1, DENIED: 0, AUTHORIZED: 1 },
  EventType: { PRESS: 1 },
  TriggerType: { TIMESTAMP: 0 },
  default: {
    getNotificationSettings: async () => ({ authorizationStatus: phone.status }),
    requestPermission: async () => {
      phone.status = phone.status === -1 ? phone.answer : phone.status;
      return { authorizationStatus: phone.status };
    },
    createChannel: async ({ id }) => id,
    displayNotification: async notification => void phone.shown.push(notification),
    createTriggerNotification: async (notification, { timestamp }) => {
      if (timestamp <= Date.now()) {
        throw new Error("'trigger.timestamp' date must be in the future.");
      }
      phone.triggers.set(notification.id, { ...notification, timestamp });
    },
    getTriggerNotificationIds: async () => [...phone.triggers.keys()],
    cancelTriggerNotification: async id => void phone.triggers.delete(id),
    cancelAllNotifications: async () => phone.triggers.clear(),
    getInitialNotification: async () => phone.initial,
    onForegroundEvent: listener => void (phone.emit = listener),
    onBackgroundEvent: () => {},
  },
};
