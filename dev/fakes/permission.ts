import type { PermissionState } from '@/services/types';

export function createFakePermission(
  initialState: PermissionState,
  promptResult: PermissionState = 'granted',
) {
  let state = initialState;
  let promptCount = 0;
  return {
    getPermission: async () => state,
    async requestPermission() {
      if (state === 'undetermined') {
        promptCount += 1;
        state = promptResult;
      }
      return state;
    },
    /** Acts as the user in the phone's Settings. */
    setPermission(newState: PermissionState) {
      state = newState;
    },
    getPromptCount: () => promptCount,
  };
}
