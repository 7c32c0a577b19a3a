// Android starts this task, and nothing else of the app, when Taken or Skip is tapped while the app is closed.
import { defineTask } from 'expo-task-manager';
import { answerReminder, REMINDER_TASK } from './doseReminders';
import { loadPreferences } from './preferences';

defineTask(REMINDER_TASK, async ({ data }) => {
  if (!data?.actionIdentifier) return;
  await loadPreferences();
  await answerReminder(data);
});
