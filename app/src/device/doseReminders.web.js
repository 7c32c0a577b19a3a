// A page cannot schedule anything for after it is closed. While it is open, DueDoses reminds.
const nothing = async () => {};

export const remindsWhileClosed = false;
export const needsExactAlarms = false;
export const armReminders = nothing;
export const dropReminders = nothing;
export const watchReminders = async () => nothing;
export const openNotificationSettings = undefined;
export const openExactAlarmSettings = undefined;
