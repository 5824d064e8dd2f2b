/* global jest */
export const chime = { play: jest.fn(), remove: jest.fn() };
export const audio = { createAudioPlayer: () => chime, setAudioModeAsync: jest.fn(async () => {}) };
export const haptics = {
  ImpactFeedbackStyle: { Light: 'light' },
  impactAsync: jest.fn(async () => {}),
};

export const awakeTags = new Set();
export const keepAwake = {
  activateKeepAwakeAsync: async (tag) => void awakeTags.add(tag),
  deactivateKeepAwake: async (tag) => void awakeTags.delete(tag),
};
