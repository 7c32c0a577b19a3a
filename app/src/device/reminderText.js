import { addTexts, i18n } from '../i18n';
import { reminderTexts } from '../i18n/areas/reminders';

// A background task runs without the signed-in app, which would otherwise bring these.
addTexts({ reminderTexts });

export const reminderWord = (key, values) => i18n.t(`reminders.${key}`, values);

export const reminderChannel = () => ({ id: 'doses', name: reminderWord('channel') });

export const reminderText = ({ name, dose }, time, hideNames) => ({
  title: reminderWord('title', { time }),
  body: hideNames ? reminderWord('unnamed') : `${name} · ${dose}`,
});
