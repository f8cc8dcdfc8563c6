export const backup = {
  always: {
    backup: ['/settings/backup']
  },
  crowded: {}
};
