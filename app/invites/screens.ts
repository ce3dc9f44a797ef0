export const inviteScreens = {};
