export const accountControllers = {
  getMe: ({ user }) => user,
};
