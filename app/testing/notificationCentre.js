// A stand-in for expo-notifications that keeps what is pending, and delivers what is due when a test says so.
const pending = new Map();
const listeners = new Set();
const centre = { pending, permission: 'granted', lastResponse: null, buttons: [] };

function isDue({ type, date, year, month, day, hour, minute }, now) {
  if (type === 'daily') return now.getHours() === hour && now.getMinutes() === minute;
  return (type === 'date' ? date : new Date(year, month - 1, day, hour, minute).getTime()) <= now.getTime();
}

centre.deliver = (platform) => {
  const due = [...pending.values()].filter(({ trigger }) => isDue(trigger, new Date()));
  for (const { identifier, trigger } of due) if (trigger.type !== 'daily') pending.delete(identifier);
  return due.map((request) => ({ request, date: platform === 'ios' ? Date.now() / 1000 : Date.now() }));
};

centre.tap = (notification, actionIdentifier) => {
  centre.lastResponse = { notification, actionIdentifier };
  return Promise.all([...listeners].map((listener) => listener(centre.lastResponse)));
};

const permission = async () => ({
  granted: centre.permission === 'granted',
  status: centre.permission,
  canAskAgain: false,
});

module.exports = {
  centre,
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler() {},
  setNotificationChannelAsync: async () => {},
  registerTaskAsync: async () => {},
  dismissNotificationAsync: async () => {},
  getPresentedNotificationsAsync: async () => [],
  getPermissionsAsync: permission,
  requestPermissionsAsync: permission,
  setNotificationCategoryAsync: async (_, buttons) => void (centre.buttons = buttons),
  getAllScheduledNotificationsAsync: async () => [...pending.values()],
  scheduleNotificationAsync: async (request) => void pending.set(request.identifier, request),
  cancelScheduledNotificationAsync: async (identifier) => void pending.delete(identifier),
  getLastNotificationResponse: () => centre.lastResponse,
  clearLastNotificationResponse: () => void (centre.lastResponse = null),
  addNotificationResponseReceivedListener(listener) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
};
