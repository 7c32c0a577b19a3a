// expo-notifications does not run in a browser, whose own Notification API answers for the permission.

const standing = (permission) => (permission === 'default' ? 'undetermined' : permission);

export const loadNotifications = async () => null;

export async function notificationPermission() {
  return globalThis.Notification ? standing(Notification.permission) : 'unavailable';
}

export async function askNotificationPermission() {
  return globalThis.Notification ? standing(await Notification.requestPermission()) : 'unavailable';
}

export async function ensureChannel() {}
