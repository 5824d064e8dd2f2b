/* global jest, beforeEach */
import { randomUUID } from 'node:crypto';

/** The phone's side. `answer` is what the user says to the prompt, which is shown once. */
export const system = {};
const listeners = new Set();

beforeEach(() => {
  Object.assign(system, {
    granted: false,
    canAskAgain: true,
    answer: true,
    scheduled: [],
    lastTap: null,
  });
});

export function tapNotification(identifier, date = Date.now()) {
  system.lastTap = { notification: { date, request: { identifier } } };
  listeners.forEach((listener) => listener(system.lastTap));
}

const later = () => new Promise((resolve) => setTimeout(resolve, 1));

export const AndroidImportance = { DEFAULT: 5 };
export const SchedulableTriggerInputTypes = { DAILY: 'daily' };
export const setNotificationHandler = () => {};
export const setNotificationChannelAsync = jest.fn(async () => null);

export async function getPermissionsAsync() {
  return { granted: system.granted, canAskAgain: system.canAskAgain };
}

export const requestPermissionsAsync = jest.fn(async () => {
  if (!system.granted && system.canAskAgain)
    Object.assign(system, { granted: system.answer, canAskAgain: system.answer });
  return getPermissionsAsync();
});

/** The worst that a phone may do: it takes a moment, and a repeated identifier replaces nothing. */
export const scheduleNotificationAsync = jest.fn(async (request) => {
  await later();
  system.scheduled.push({ identifier: randomUUID(), ...request });
});

export async function cancelScheduledNotificationAsync(identifier) {
  system.scheduled = system.scheduled.filter((request) => request.identifier !== identifier);
}

export const getLastNotificationResponse = () => system.lastTap;
export const clearLastNotificationResponse = () => void (system.lastTap = null);

export function addNotificationResponseReceivedListener(listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}
